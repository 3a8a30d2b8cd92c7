<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/launch_mark" android:width="96dp" android:height="96dp" android:gravity="center" />
</layer-list>
