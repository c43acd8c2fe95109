<resources>
  <!-- Android 12 draws the launch screen itself, from the app's icon. -->
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/page</item>
  </style>
</resources>
