<resources>
    <color name="app_background">#0D1015</color>
    <color name="app_accent">#FFD83D</color>
</resources>
