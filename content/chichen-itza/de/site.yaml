name: Chichén Itzá
region: Yucatán, Mexiko
tagline: Die Stadt der Gefiederten Schlange
description: >-
  Vier Treppen führen auf die 30 Meter hohe Pyramide des Kukulcán, der Gefiederten Schlange. Ganz
  in der Nähe liegt der größte Ballspielplatz Mesoamerikas, rund 166 Meter lang. Seit 1988 gehört
  die Stadt zum Weltkulturerbe.
