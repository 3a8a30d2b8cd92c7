<resources>
    <string name="app_name">Eavesline</string>
</resources>
