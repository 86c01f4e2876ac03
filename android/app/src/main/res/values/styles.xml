<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">true</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <!-- From Android 12 the system draws the icon itself; before that, the background does. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ground</item>
    </style>
</resources>
