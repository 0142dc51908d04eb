<resources>
    <string name="app_name">Roost</string>
</resources>
