<!-- From src/shared/constants/theme.ts. -->
<resources>
  <color name="page">#07111F</color>
  <color name="panel">#EB000814</color>
  <color name="card">#14294A</color>
  <color name="accent">#00BFFF</color>
  <color name="edge">#00F7FF</color>
  <color name="danger_fill">#B3120A</color>
  <color name="sign_red">#E11B22</color>
  <color name="sign_black">#111418</color>
</resources>
