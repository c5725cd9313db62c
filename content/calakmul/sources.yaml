# What the description in <language>/site.yaml rests on.
- id: strabon-calakmul
  title: Strabon, Calakmul
  url: https://www.strabon.io/site/Calakmul
