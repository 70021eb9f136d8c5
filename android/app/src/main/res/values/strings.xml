<resources>
    <string name="app_name">Shila</string>
</resources>
