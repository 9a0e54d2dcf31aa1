<resources>
  <string name="app_name">Stock Count</string>
</resources>