<resources>
    <color name="brand">#A8234F</color>
    <color name="app_accent">#A81E55</color>
    <color name="app_background">#FBF5EC</color>
</resources>
