<resources>
    <string name="app_name">Fjordvei</string>
</resources>
