<resources>
    <color name="page">#0b1220</color>
    <color name="accent">#60a5fa</color>
</resources>
