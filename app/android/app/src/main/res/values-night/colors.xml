<resources>
  <color name="page">#0E0F11</color>
  <color name="accent">#FF8B5E</color>
</resources>
