<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="120" android:viewportHeight="120">
  <group android:translateX="6" android:translateY="6">
    <path android:pathData="M46.8 39.5a7.2 7.2 0 1 0 14.4 0a7.2 7.2 0 1 0 -14.4 0Z" android:fillColor="#FFFFFF" />
    <path android:pathData="M43.80 35.38L41.20 34.33M47.85 30.38L46.28 28.06M54.00 28.50L54.00 25.70M60.15 30.38L61.72 28.06M64.20 35.38L66.80 34.33" android:strokeColor="#FFFFFF" android:strokeWidth="2.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M54 50C61 50 67.4 46.6 71.8 40.4A3.3 3.3 0 0 1 77.4 43.9C74.4 49.2 70.6 53 66.6 55.6C63.4 57.7 62.6 60.8 63.5 64.4C64.6 69 66.6 73.8 69 78.6A3.7 3.7 0 0 1 62.6 82.3C60.6 79.2 58.8 76.2 57.2 73.8C55.6 71.4 52.4 71.4 50.8 73.8C49.2 76.2 47.4 79.2 45.4 82.3A3.7 3.7 0 0 1 39 78.6C41.4 73.8 43.4 69 44.5 64.4C45.4 60.8 44.6 57.7 41.4 55.6C37.4 53 33.6 49.2 30.6 43.9A3.3 3.3 0 0 1 36.2 40.4C40.6 46.6 47 50 54 50Z" android:fillColor="#FFFFFF" />
  </group>
</vector>
