<resources>
    <string name="app_name">GiftDating</string>
</resources>
