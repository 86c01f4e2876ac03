<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:drawable="@drawable/app_tile"
        android:gravity="center"
        android:width="96dp"
        android:height="96dp" />
</layer-list>
