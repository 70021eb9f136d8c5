<resources>
    <color name="primary">#143F45</color>
</resources>
