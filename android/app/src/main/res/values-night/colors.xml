<resources>
  <color name="canvas">#121917</color>
  <color name="brand">#7AD6C2</color>
</resources>
