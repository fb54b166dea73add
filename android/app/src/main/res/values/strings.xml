<resources>
    <string name="app_name">Gift Based Dating</string>
    <string name="notification_channel">Gifts, matches and messages</string>
</resources>
