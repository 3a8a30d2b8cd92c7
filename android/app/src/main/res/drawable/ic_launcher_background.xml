<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#2563eb" android:endColor="#1e40af" />
</shape>
