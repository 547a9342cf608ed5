<resources>
    <string name="app_name">Kochi</string>
</resources>
