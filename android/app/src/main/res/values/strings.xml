<resources>
    <string name="app_name">Glp1Coach</string>
</resources>
