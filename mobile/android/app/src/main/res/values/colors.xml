<resources>
    <color name="honey">#F8B132</color>
</resources>
