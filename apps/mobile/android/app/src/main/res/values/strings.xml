<resources>
    <string name="app_name">Trato</string>
</resources>
