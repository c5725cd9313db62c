title: Temple of the Frescoes
narration: |
  This building is looking at you.
  Find the two-storey temple with four stout columns, and study its front corners, just above them.
  Give it a moment, and an eye appears, then a hooked nose, a downturned mouth and a chin.
  Each of those corners is the face of an old god, perhaps the creator, Itzamná, or the rain god, Chaac.

  Stephens and Catherwood very nearly missed it.
  Their bags were packed when their companion, Doctor Cabot, went off into the forest after a pair of wild turkeys.
  Soon he was shouting that he had found another building.
  The trees were so thick that Stephens, at the Castillo, could see neither doctor nor temple.
  Anxious to save his shoes, he had to be talked into going to look.
  Down to their last two tortillas, they left, and returned next morning to draw it.

  Behind the columns stands an older, smaller shrine, and its walls carry paintings from around 1450.
  You cannot go in, so picture figures of turquoise on a ground as dark as night.
  Serpents twine among flowers, fruit and offerings.
  A goddess carries two tiny rain gods.
  She is thought to be Ix Chel, who watched over the moon, medicine and childbirth.
  The gallery built around her has kept off more than five centuries of weather.

  The same turkey hunt turned up our next station, just inland from here: the House of the Chultun.
background: >-
  No other building in Tulum keeps so much of its decoration. Stucco figures fill three niches on
  the front, with a descending god in the middle one, and red handprints mark the upper temple. It
  is often called an observatory, a claim for which this guide found no evidence.
architecture: >-
  The temple faces west and measures about 8.2 by 5.8 metres. It began as one vaulted room with an
  altar. A gallery was later wrapped round three sides, and part of that was then packed with
  stone to bear the weight of a new room on top.
significance: >-
  The murals show Maya gods in a manner close to the painted books of the Mixtec people of Oaxaca,
  far to the west. Scholars call it the Mixteca-Puebla style. Its presence here shows that Tulum’s
  painters knew the art of distant parts of Mexico.
facts:
  - A stela in front of the temple bears a date that has been read as 1263.
  - Ix Chel had a famous sanctuary on the nearby island of Cozumel.
  - This was the only building in which Stephens saw one room set directly over another.
  - Archaeologists know the temple as Structure 16.
captions:
  frescoes-temple-today.webp: The two-storey Temple of the Frescoes has a row of columns below and stucco masks at its corners.
  frescoes-temple-detail.webp: An artist’s impression of the mural, in turquoise on a dark ground, with a goddess carrying two small rain gods.
  frescoes-temple-reconstruction.webp: An artist’s impression of the Temple of the Frescoes, plastered and painted, in about 1450.
