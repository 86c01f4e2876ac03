<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/app_tile"
    android:inset="2dp" />
