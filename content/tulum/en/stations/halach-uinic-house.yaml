title: House of the Halach Uinic
narration: |
  With your back to the sea, look for the broad platform with broken columns and a roof of thatch.
  The thatch is modern, and it keeps the sun and rain off a plaster god.
  Halach Uinic means true man, and it was the title of a Maya ruler.
  He judged disputes, organized defence, presided over ceremonies, and passed the job down through his family.
  Whether one ever lived here is a guess.
  The house is certainly grand enough.

  You might think that ground so heavily visited could keep no secrets.
  But in 2023, a team was clearing a new path between this house and the palace next door, when they came to a boulder.
  Behind it was the mouth of a cave.
  Above the opening, someone had fixed a sea shell to the rock with plaster, and it was still there.

  The chambers inside were about as high as your knee.
  Archaeologists worked in the heat and the dark, with insects for company.
  The cave held at least eight people, most of them adults, laid to rest in the middle of the town.
  With them were pieces of pottery, a little grinding bowl, and the remains of turtles, barracuda and tiger shark.
  These people had lived by the sea, and they took the sea with them.
  For decades, visitors had been strolling past, a few steps away.

  Walk on toward the tallest building, and stop when you can see its small neighbour, the Temple of the Descending God.
background: >-
  When the Spanish arrived, Yucatán was divided into many provinces. Some were governed by a
  halach uinic, who placed local chiefs, called batabs, over the towns. In others the batabs held
  power themselves. The name of this building is modern, and its occupants are unknown.
architecture: >-
  The house stands on a platform, with an entrance formed by four columns and a pillar. The rear
  room holds a shrine against its back wall and has a doorway of its own. The figure under the
  thatch is a descending god, modelled in stucco.
significance: >-
  Tulum is still being excavated. In 2024 archaeologists reported a bottle-shaped pit inside this
  house, the only one found indoors at the site. It seems to have stored food before it was put to
  ritual use, and it may be older than the town that you see.
facts:
  - The indoor pit is 2.48 metres wide and 2.39 metres deep.
  - Some animal bones in the cave had been worked into needles, awls and fan handles.
  - After the excavation, the cave was covered again to preserve it.
  - Archaeologists know the house as Structure 25.
captions:
  halach-uinic-house-today.webp: Broken columns and walls stand on a stone platform, with a modern thatched shelter over the centre.
  halach-uinic-house-detail.webp: An artist’s impression of the cave found in 2023, with torchlight falling past the boulder onto pottery and shell in a low chamber.
