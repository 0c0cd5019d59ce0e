<resources>
    <string name="app_name">Worthrobe</string>
</resources>
