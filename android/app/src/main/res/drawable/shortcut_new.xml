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
            android:pathData="M7,3H17A2,2 0 0 1 19,5V19A2,2 0 0 1 17,21H7A2,2 0 0 1 5,19V5A2,2 0 0 1 7,3ZM5,8H19M12,11.5V17.5M9,14.5H15" />
    </group>
</vector>
