<resources>
    <string name="app_name">Ripline</string>
</resources>
