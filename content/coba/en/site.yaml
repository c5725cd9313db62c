name: Cobá
region: Quintana Roo, Mexico
tagline: White roads through the forest
description: >-
  Cobá grew up around two lakes, and raised most of its monuments between 500 and 900. Its pyramid
  Nohoch Mul rises about 42 metres. One of its stone causeways runs some 100 kilometres west, to
  the city of Yaxuná.
