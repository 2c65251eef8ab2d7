<resources>
  <color name="canvas">#FAF6F0</color>
  <color name="brand">#0B5F55</color>
  <color name="icon_ground">#0B5F55</color>
  <color name="shortcut_ground">#DDEFE9</color>
</resources>
