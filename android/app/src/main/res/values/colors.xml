<resources>
    <color name="page">#f2f6ff</color>
    <color name="accent">#2563eb</color>
</resources>
