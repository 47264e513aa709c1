<resources>
    <string name="app_name">Shamash</string>
</resources>
