name: Calakmul
region: Campeche, Mexico
tagline: Seat of the Snake kings
description: >-
  Calakmul was the seat of the Snake kingdom, the great rival of Tikal. Archaeologists have
  recorded 6,750 structures in the forest here. The main pyramid stands more than 45 metres high.
