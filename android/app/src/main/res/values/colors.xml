<!-- These values and those in values-night match src/theme/colors.ts. -->
<resources>
    <color name="page">#F5F7FF</color>
    <color name="primary">#1E5BAC</color>
    <color name="logo_background">#1E5BAC</color>
    <color name="logo_book">#FFFFFF</color>
    <color name="logo_bookmark">#F5B84F</color>
    <bool name="is_light_theme">true</bool>
</resources>
