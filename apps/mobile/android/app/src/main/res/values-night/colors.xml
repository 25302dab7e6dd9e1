<!-- The same values as DARK_THEME in src/styles/theme.ts. -->
<resources>
    <color name="window_background">#111B21</color>
    <color name="accent">#06CF9C</color>
</resources>
