<!-- The same values as LIGHT_THEME in src/styles/theme.ts. -->
<resources>
    <color name="window_background">#FFFFFF</color>
    <color name="accent">#007560</color>
</resources>
