# What the description in <language>/site.yaml rests on.
- id: topologica-chichen-itza
  title: Topologica, Chichén Itzá
  url: https://topologica.co/place/chichen-itza
