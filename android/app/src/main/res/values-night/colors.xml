<resources>
    <color name="app_accent">#F58FB4</color>
    <color name="app_background">#1B1019</color>
</resources>
