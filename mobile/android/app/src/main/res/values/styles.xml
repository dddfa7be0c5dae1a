<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor and the date picker -->
        <item name="colorAccent">#A86A00</item>
    </style>
</resources>
