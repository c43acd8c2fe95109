<!-- The figures are sized in dp, so that large text cannot push them out of their discs. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="wrap_content"
  android:layout_height="wrap_content"
  android:background="@drawable/bubble_panel"
  android:orientation="vertical"
  android:padding="8dp">

  <LinearLayout
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:baselineAligned="false">

    <TextView
      android:id="@+id/bubble_speed"
      android:layout_width="64dp"
      android:layout_height="64dp"
      android:background="@drawable/bubble_speed"
      android:gravity="center"
      android:textColor="@android:color/white"
      android:textSize="24dp" />

    <TextView
      android:id="@+id/bubble_limit"
      android:layout_width="64dp"
      android:layout_height="64dp"
      android:layout_marginStart="8dp"
      android:background="@drawable/bubble_limit"
      android:gravity="center"
      android:textColor="@color/sign_black"
      android:textSize="24dp" />
  </LinearLayout>

  <TextView
    android:id="@+id/bubble_alert"
    android:layout_width="136dp"
    android:layout_height="wrap_content"
    android:layout_marginTop="4dp"
    android:gravity="center"
    android:textColor="@android:color/white"
    android:textSize="16sp" />
</LinearLayout>
