<resources>
    <color name="brand_green">#045742</color>
    <color name="brand_leaf">#1F9673</color>
    <color name="brand_mint">#D9F3E8</color>
    <color name="brand_sun">#F8C23C</color>
    <color name="page">#FFFFFF</color>
</resources>
