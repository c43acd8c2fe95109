<resources>
  <string name="app_name">Vững Lái</string>
</resources>
