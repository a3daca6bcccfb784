<!-- Android 7 has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <size android:width="48dp" android:height="48dp" />
            <corners android:radius="13dp" />
            <solid android:color="@color/primary" />
        </shape>
    </item>
    <item
        android:bottom="10dp"
        android:drawable="@drawable/ic_notification"
        android:left="10dp"
        android:right="10dp"
        android:top="10dp" />
</layer-list>
