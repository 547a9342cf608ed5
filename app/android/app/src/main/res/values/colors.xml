<resources>
  <color name="page">#FFFFFF</color>
  <color name="accent">#FF7F50</color>
</resources>
