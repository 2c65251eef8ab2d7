<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="60" android:viewportHeight="60">
  <group android:translateX="18" android:translateY="18">
    <path android:pathData="M3 12a9 9 0 1 0 18 0a9 9 0 1 0 -18 0Z" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M10 8.5L15.5 12L10 15.5Z" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
