<resources>
    <string name="app_name">HomeRounds</string>
</resources>
