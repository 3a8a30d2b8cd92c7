<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- CAMERA is absent on purpose: the system camera and photo picker need no permission. -->
    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION" />
    <uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" />

    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:allowBackup="false"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="${usesCleartextTraffic}">
      <meta-data android:name="com.google.android.geo.API_KEY" android:value="${mapsKey}" />
      <activity
        android:name=".MainActivity"
        android:label="@string/app_name"
        android:theme="@style/LaunchTheme"
        android:configChanges="keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:screenOrientation="portrait"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
        <intent-filter>
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="eavesline" />
        </intent-filter>
        <!-- The same paths as in server/appLinks/appLinkPages.js. -->
        <intent-filter android:autoVerify="true">
            <action android:name="android.intent.action.VIEW" />
            <category android:name="android.intent.category.DEFAULT" />
            <category android:name="android.intent.category.BROWSABLE" />
            <data android:scheme="https" />
            <data android:host="${linkHost}" />
            <data android:pathPrefix="/join/" />
            <data android:pathPrefix="/appointments/" />
            <data android:pathPrefix="/change-orders/" />
            <data android:pathPrefix="/customers/" />
            <data android:pathPrefix="/jobs" />
            <data android:pathPrefix="/leads" />
            <data android:pathPrefix="/notifications" />
            <data android:pathPrefix="/quotes/" />
            <data android:pathPrefix="/schedule" />
            <data android:pathPrefix="/threads/" />
        </intent-filter>
      </activity>
    </application>
</manifest>
