<resources>
    <color name="accent">#FF5B57</color>
    <color name="background">#000000</color>
    <color name="bootsplash_background">#000000</color>
</resources>
