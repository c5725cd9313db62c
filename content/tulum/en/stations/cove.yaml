title: The Cove
narration: |
  Look down to where the rock breaks, and a tongue of sand runs in from the sea.
  Along these cliffs, this is the easy place to land a boat.
  It may well have been Tulum’s harbour, and the reason there is a town here at all.

  We know what kind of boat to picture, because a boy of thirteen saw one, and later wrote it down.
  His name was Ferdinand, and his father was Christopher Columbus.
  In 1502, off the coast of Honduras, they met a trading canoe, very likely a Maya one.
  It was as long as a galley, over two metres wide, and carved from a single tree.
  Twenty-five men paddled it.
  In the middle, under an awning of palm leaves, sat women and children, with the cargo piled around them.

  The Spaniards seized the canoe and went through its goods, and nobody on board resisted.
  Then some small brown beans were spilled, and the traders forgot their fear.
  They scrambled after them, Ferdinand said, as if their own eyes had fallen out.
  The beans were cacao, the seed that gives us chocolate.
  Everyone here knew their value.

  Now imagine a canoe like that sliding onto this sand.
  Unload the cacao, and the cotton, the copper bells, the jade, and the black volcanic glass from the mountains of Guatemala.
  Somebody grew rich on all that.
  Turn inland to meet a likely candidate, at the House of the Halach Uinic.
background: >-
  The cove is known by its Spanish name, La Caleta. Fishermen as well as merchants may have
  launched from it. Tulum had routes by both land and sea, and finds from the town include flint
  and pottery from Yucatán alongside jade and obsidian from Guatemala.
architecture: >-
  The landing is natural: a sandy gap in a limestone cliff. The town’s sacred buildings stand
  close on both sides, with the Temple of the Wind God on the northern headland and the Castillo’s
  precinct to the south. Anyone who came ashore here was already inside the wall.
significance: >-
  The Maya had no pack animals, so goods that went overland went on human backs. A large canoe
  could carry far more. Sea trade tied the towns of this coast to Honduras and the Gulf of Mexico,
  and styles of art and worship could travel with the cargo.
facts:
  - The cove has been closed to visitors to protect nesting sea turtles.
  - Columbus met the canoe at the island of Guanaja, on his fourth and last voyage.
  - Ferdinand compared the canoe’s awning to that of a Venetian gondola.
captions:
  cove-today.webp: Turtle tracks cross the pale sand of a small cove between limestone cliffs.
  cove-detail.webp: An artist’s impression of paddlers bringing a laden trading canoe in to the cove.
