<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/tint"
        android:pathData="M24,2A22,22 0 0 1 24,46A22,22 0 0 1 24,2Z" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:strokeColor="@color/accent"
            android:strokeWidth="2"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M9,4.5A3.5,3.5 0 0 1 9,11.5A3.5,3.5 0 0 1 9,4.5ZM2.5,20V19A4,4 0 0 1 6.5,15H11.5A4,4 0 0 1 15.5,19V20M16,4.7A3.5,3.5 0 0 1 16,11.3M18.5,15.2A4,4 0 0 1 21.5,19V20" />
    </group>
</vector>
