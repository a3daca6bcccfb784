<resources>
    <color name="primary">#526674</color>
    <color name="surface">#FFFFFF</color>
</resources>
