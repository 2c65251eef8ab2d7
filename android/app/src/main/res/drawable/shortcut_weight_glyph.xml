<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="60" android:viewportHeight="60">
  <group android:translateX="18" android:translateY="18">
    <path android:pathData="M8 3.5H16Q20.5 3.5 20.5 8V16Q20.5 20.5 16 20.5H8Q3.5 20.5 3.5 16V8Q3.5 3.5 8 3.5Z" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M7.5 9.5Q12 5 16.5 9.5M11.8 13L13 10.2" android:strokeColor="#0B5F55" android:strokeWidth="1.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
