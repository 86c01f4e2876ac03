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
            android:pathData="M4,7.5H20M16,3.5L20,7.5L16,11.5M20,16.5H4M8,12.5L4,16.5L8,20.5" />
    </group>
</vector>
