<resources>
    <color name="background">#0F1424</color>
    <color name="primary">#9DB4FF</color>
</resources>
