<!-- Used up to Android 11. Later versions draw the launcher icon on the system splash screen. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <corners android:radius="26dp" />
            <solid android:color="@color/primary" />
        </shape>
    </item>
    <item
        android:width="56dp"
        android:height="56dp"
        android:drawable="@drawable/ic_notification"
        android:gravity="center" />
</layer-list>
