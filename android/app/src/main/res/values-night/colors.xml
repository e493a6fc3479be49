<resources>
    <color name="page">#0B1220</color>
    <color name="primary">#85B6FA</color>
    <bool name="is_light_theme">false</bool>
</resources>
