<resources>
    <string name="app_name">Framecall</string>
</resources>
