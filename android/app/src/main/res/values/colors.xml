<resources>
    <color name="accent">#4f46e5</color>
    <color name="tint">#eef2ff</color>
    <color name="ground">#f9fafb</color>
</resources>
