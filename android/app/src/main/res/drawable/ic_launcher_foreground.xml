<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.6" android:scaleY="0.6">
        <path android:pathData="M15 63 48 33l33 30M69 51V35" android:strokeColor="#ffffff" android:strokeWidth="8"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
