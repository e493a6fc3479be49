<resources>
    <string name="app_name" translatable="false">Lekhapal</string>
    <string name="accessibility_description">Lekhapal uses this for Auto-send and the bubble. For 10 seconds after it opens a WhatsApp chat, it checks that the chat belongs to your party and presses Send. When you tap the bubble, it reads the title of the open chat. While the bubble shows, it checks which app is in front. It reads no messages and nothing inside other apps.</string>
    <string name="bubble_channel">Bubble</string>
    <string name="bubble_description">Send accounts with Lekhapal</string>
    <string name="bubble_running">The bubble is on</string>
    <string name="bubble_stop">Stop</string>
</resources>
