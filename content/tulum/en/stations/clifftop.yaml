title: The Clifftop and the Maya Sky
narration: |
  Stay well back from the edge, and look out to where the sea meets the sky.
  For an astronomer without a telescope, that clean line is a fine instrument.
  Come here every dawn, and you would see the sunrise creep north along it until June, then south again until December.
  The Maya lined up many of their buildings with the sun on chosen days, which helped them time their planting and festivals.

  Now imagine coming an hour earlier, in the dark.
  Low over the water hangs a light brighter than any star.
  It is Venus, and Maya sky watchers knew its habits by heart.
  For months it rises ahead of the sun, and then it disappears.
  It returns in the evening sky, stays for months, and vanishes again, for about eight days.
  Then one morning it is back, out there above the sea.
  The whole round takes about 584 days.

  We know they measured it, because that number is worked into one of the very few Maya books to survive, the Dresden Codex.
  With its tables, a priest could foretell the planet’s return many years ahead.
  He had good reason to want some warning.
  The pictures beside the numbers show the morning star as a warrior hurling spears, and below him lie his victims.
  The loveliest thing in the sky was armed.

  Come back down to earth, and take the path south along the coast, to the Temple of the Sea.
background: >-
  The Dresden Codex is a painted Maya book from Yucatán, often dated to the thirteenth century,
  when Tulum was growing. Five of its pages follow Venus through five cycles. Together these make
  2,920 days, exactly eight years of 365 days, after which the pattern nearly repeats.
architecture: >-
  The archaeologist Ivan Šprajc has measured the orientations of buildings across the Maya
  lowlands. On this coast he found many that face the Moon’s farthest points on the horizon, often
  together with others that face the solstice sun. He finds popular claims about equinox
  alignments unfounded.
significance: >-
  For the Maya, astronomy, farming and religion were parts of one body of knowledge. You may hear
  of sunbeams that pass through Tulum’s windows on special days. Accounts disagree about the
  dates, and an alignment alone does not prove that the builders intended it.
facts:
  - The Dresden Codex divides each Venus cycle into spans of 236, 90, 250 and 8 days.
  - Worship of the Moon was especially important on this coast.
  - From the Castillo, Stephens watched a fish that he put at 8 to 10 feet, up to 3 metres, glide past the foot of the cliff.
captions:
  clifftop-today.webp: Wooden stairs lead from the clifftop down to the beach below the Castillo.
  clifftop-detail.webp: An artist’s impression of a sky watcher on the cliff before dawn, with Venus shining above the sea.
