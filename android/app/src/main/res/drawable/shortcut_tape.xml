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
            android:pathData="M5,3H19V21L15.5,18.5L12,21L8.5,18.5L5,21ZM9,8H15M11.5,12.5H15" />
    </group>
</vector>
