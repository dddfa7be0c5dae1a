<resources>
    <string name="app_name">Beehive Scale</string>
</resources>
