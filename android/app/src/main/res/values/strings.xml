<resources>
    <string name="app_name">Curbmark</string>
</resources>
