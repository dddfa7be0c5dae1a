<!-- The hive of web/icon.svg, inside the circle that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group android:translateX="24" android:translateY="22">
        <path
            android:pathData="M26 14h12M20 23h24M16 32h32M16 41h9m14 0h9M11 51h42"
            android:strokeColor="#141414"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
