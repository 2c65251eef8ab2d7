<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/shortcut_ground" />
  <foreground android:drawable="@drawable/shortcut_weight_glyph" />
</adaptive-icon>
