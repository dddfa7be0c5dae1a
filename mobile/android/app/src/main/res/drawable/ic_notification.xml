<!-- The hive of web/icon.svg, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-6" android:translateY="-6.5">
        <path
            android:pathData="M26 14h12M20 23h24M16 32h32M16 41h9m14 0h9M11 51h42"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
