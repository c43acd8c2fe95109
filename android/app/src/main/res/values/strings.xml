<resources>
    <string name="app_name">VungLai</string>
</resources>
