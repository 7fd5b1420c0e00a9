<resources>
    <color name="accent_text">#64A8FF</color>
    <color name="background">#1C1C1E</color>
</resources>
