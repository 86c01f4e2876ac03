<!-- Merged into the main manifest when release.json names a site. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <activity android:name=".MainActivity" android:exported="true">
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" />
                <data android:host="${linkSite}" />
                <data android:path="/r" />
                <data android:pathPrefix="/r/" />
            </intent-filter>
        </activity>
    </application>
</manifest>
