<selector xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:state_activated="true">
    <shape android:shape="oval">
      <solid android:color="@color/danger_fill" />
      <stroke android:width="3dp" android:color="@android:color/white" />
    </shape>
  </item>
  <item>
    <shape android:shape="oval">
      <solid android:color="@color/card" />
    </shape>
  </item>
</selector>
