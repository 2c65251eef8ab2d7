<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="60" android:viewportHeight="60">
  <group android:translateX="18" android:translateY="18">
    <path android:pathData="M7 5H17Q20 5 20 8V18Q20 21 17 21H7Q4 21 4 18V8Q4 5 7 5Z" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M8.5 3V7M15.5 3V7M8.5 13.5L11 16L15.5 11.5" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
