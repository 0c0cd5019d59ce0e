<resources>
    <color name="accent">#7148F0</color>
    <color name="bootsplash_background">#0a0a0d</color>
</resources>
