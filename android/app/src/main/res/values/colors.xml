<resources>
    <color name="app_background">#F3F5F8</color>
    <color name="app_accent">#0B5FB3</color>
    <color name="logo_background">#0D1015</color>
</resources>
