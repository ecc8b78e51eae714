<resources>
    <color name="brand">#2E6B34</color>
</resources>
