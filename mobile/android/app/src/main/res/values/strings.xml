<resources>
    <string name="app_name">BeehiveScale</string>
</resources>
