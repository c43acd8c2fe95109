<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/panel" />
  <stroke android:width="1.5dp" android:color="@color/edge" />
  <corners android:radius="24dp" />
</shape>
