<shape xmlns:android="http://schemas.android.com/apk/res/android" android:shape="oval">
  <solid android:color="@android:color/white" />
  <stroke android:width="6dp" android:color="@color/sign_red" />
</shape>
