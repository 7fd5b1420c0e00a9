<!-- These repeat src/theme/theme.ts for what Android draws itself. -->
<resources>
    <color name="accent">#0761E0</color>
    <color name="accent_text">#0761E0</color>
    <color name="background">#F2F2F7</color>
</resources>
