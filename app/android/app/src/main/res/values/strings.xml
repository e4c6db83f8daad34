<resources>
    <string name="app_name">Child GPS Tracker</string>
</resources>
