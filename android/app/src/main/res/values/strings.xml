<resources>
    <string name="app_name">Pegwise</string>
    <string name="reminder_channel_name">Pickup reminders</string>
    <string name="reminder_channel_description">The night before garbage, recycling or yard waste is collected</string>
    <string name="reminder_title">Pickup reminder</string>
</resources>
