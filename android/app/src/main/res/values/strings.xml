<resources>
    <string name="app_name">Bill Calculator</string>
</resources>
