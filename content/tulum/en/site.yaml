name: Tulum
region: Quintana Roo, Mexico
tagline: The walled city above the Caribbean
description: >-
  Tulum was a Maya trading town with a wall on three sides and a sea cliff on the fourth. Most of
  it was built between 1200 and 1450, and people still lived here when the first Spanish ships
  sailed past. The walk leads through a gate in the wall to a canoe landing, a god who dives head
  first and a painted temple that explorers stumbled on while hunting turkeys.
visitTips:
  - Allow about two hours. Shade is scarce, so come early and wear a hat.
  - Bring water in a reusable bottle. The surrounding park bans disposable plastic.
  - Bring earphones, and wear shoes that suit uneven steps.
  - Stay behind the ropes and away from cliff edges. The buildings may not be climbed or entered.
landmarks:
  entrance: Entrance
  watchtower: Watchtower
  northwest-house: Northwest House
  cenote-house: Cenote House
  shrines: Shrines
  wind-temple: Wind Temple
  cove: Cove
  halach-uinic-house: Halach Uinic
  descending-god-temple: Descending God
  columns-house: Columns
  castillo: El Castillo
  frescoes-temple: Frescoes
  chultun-house: Chultun House
  funerary-platform: Funerary platform
  initial-series-temple: Initial Series
  beach-stairs: Beach stairs
  sea-temple: Sea Temple
  exit: Exit
imageCredit: Illustration
credits:
  - The stories and texts were written and translated by an AI model from the listed sources.
  - The stories are spoken by synthetic voices.
  - The pictures are illustrations drawn by an AI model.
  - The positions of stations, buildings and paths are estimated, and have not been checked on site.
  - This guide has not yet been reviewed by an archaeologist.
