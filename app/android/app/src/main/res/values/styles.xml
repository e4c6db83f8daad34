<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <!-- Colours the text cursor and the system's date, time and list pickers. -->
        <item name="colorAccent">@color/navy</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some phones darken light apps unless told not to. -->
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@drawable/background_gradient</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>
</resources>
