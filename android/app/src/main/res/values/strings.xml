<resources>
    <string name="app_name">Field CRM</string>
</resources>
