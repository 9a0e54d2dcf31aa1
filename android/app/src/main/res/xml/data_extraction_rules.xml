<!-- A direct move to a new phone takes the data. The token's key cannot leave the old one. -->
<data-extraction-rules>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="photos" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
