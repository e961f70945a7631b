<resources>
    <color name="page">#0A121E</color>
</resources>
