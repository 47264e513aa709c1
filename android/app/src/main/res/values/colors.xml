<resources>
    <color name="bootsplash_background">#16224F</color>
    <color name="background">#FAF7F0</color>
    <color name="primary">#24408E</color>
</resources>
