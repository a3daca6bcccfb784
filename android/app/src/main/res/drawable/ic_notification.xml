<!-- The logo's glyph: Lucide's "house-heart" (ISC licence). The other icons are built from it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,10 a2,2 0 0 1 0.709,-1.528 l7,-6 a2,2 0 0 1 2.582,0 l7,6 A2,2 0 0 1 21,10 v9 a2,2 0 0 1 -2,2 H5 a2,2 0 0 1 -2,-2 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M8.62,13.8 A2.25,2.25 0 1 1 12,10.836 a2.25,2.25 0 1 1 3.38,2.966 l-2.626,2.856 a0.998,0.998 0 0 1 -1.507,0 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
