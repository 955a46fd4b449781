<resources>
    <color name="brand_navy">#152D5E</color>
    <color name="brand_amber">#F59E0B</color>
</resources>
