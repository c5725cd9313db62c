title: El Castillo
narration: |
  Face the sea, and let your eye climb the great staircase.
  This is El Castillo, the castle, although the building at the top is a temple.
  The two columns in its doorway look plain from here, but they are serpents.
  In the niche above them are the remains of another diving god.
  Now look at the lower wings on either side.
  They are the two ends of an older building, whose middle lies buried under the newer one.

  Stephens and Catherwood found those steps covered in trees.
  Their boatmen cut a path to the top, and the travellers hung their hammocks in the temple and moved in.
  They were sorry that the doors faced inland, away from the view.
  That night a storm blew in from the sea, and they decided the builders had known best.
  It took the mosquitoes three nights to drive them out.

  The temple’s seaward wall is blank, apart from two small openings, and those have a story of their own.
  Offshore lies a coral reef that could rip open a canoe in the dark.
  Suppose you lit a fire inside the temple.
  The wall is so thick that a paddler would see both lights only when lined up with them, and that line might guide him through a gap in the reef.
  In the 1980s, researchers borrowed a dugout canoe to try it.
  Whether the Maya had a lighthouse remains unproven.
  To Stephens, the holes just let in the breeze.

  Now turn inland, to the Temple of the Frescoes.
background: >-
  The Castillo presides over an inner precinct of twelve structures, set apart from the town by a
  low wall. Its court was a place for public ceremony and dance. If the Spanish voyagers of 1518
  did see Tulum, this was probably the high tower that they reported.
architecture: >-
  The building grew in stages to about 30 metres wide and 12 metres high, of which the platform
  makes up 7.5 metres. The temple has two vaulted rooms lined with benches, and stucco masks at
  the corners of its frieze. Two small shrines flank the foot of the stair.
significance: >-
  This is the tallest building in Tulum, and its builders used the cliff to make it taller still.
  It commands both the town and the water, and can be seen from far out at sea. With or without
  fires, it would have been a landmark for canoes.
facts:
  - The stair is about 9 metres wide, and Stephens counted 24 steps.
  - Stephens found red handprints on the walls inside the temple.
  - Catherwood drew the Castillo with one hand in his pocket, to save it from mosquitoes, and his trouser legs tied against ants.
  - The lighthouse idea was proposed by Michael Creamer.
captions:
  castillo-today.webp: Seen from inland, a broad, steep stair climbs the Castillo to a temple with three openings.
  castillo-detail.webp: An artist’s impression of the unproven lighthouse idea, with two tiny openings lit in the Castillo’s seaward wall at dusk.
  castillo-reconstruction.webp: An artist’s impression of the Castillo, plastered and painted, in about 1450.
