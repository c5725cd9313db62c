name: Chichén Itzá
region: Yucatán, Mexico
tagline: The city of the feathered serpent
description: >-
  Four stairways climb the pyramid of Kukulcán, the feathered serpent, which stands 30 metres
  high. Nearby lies the largest ball court in Mesoamerica, about 166 metres long. The city has
  been a World Heritage Site since 1988.
