title: House of the Northwest
narration: |
  You are inside the city, and the first thing to greet you is somebody’s home.
  Look for the low, roofless building near the gate.
  Stone walls and columns suggest a family of some importance.
  Many people, even within the wall, lived in houses of poles and thatch, raised on low platforms.
  The houses rotted away long ago, but you will see their platforms in the grass as you walk.

  Let us put one back for a moment, on a morning six hundred years ago.
  Smoke is seeping through the palm roof, from a fire set between three stones.
  A woman kneels at a slab of rock, grinding maize that she has boiled with a little burnt limestone.
  That scraping sound comes from every house around.
  The dough will become tamales or tortillas, to eat with beans, squash and chilli.

  Maize mattered so much that the Maya of highland Guatemala told this story, in a book called the Popol Vuh.
  The gods wanted creatures who could speak to them and honour them.
  They made people out of mud, and the mud people fell apart.
  They tried wood, but the wooden people forgot their makers, and even their own cooking pots rose up against them.
  The survivors fled into the trees and became monkeys.
  At last the gods tried maize dough, and those people are us.

  Every kitchen needs water, so take the path toward the sea, to the House of the Cenote.
background: >-
  This house is named only for its position in the enclosure, and nobody knows who lived in it.
  Space inside the wall went to people of rank. Even the plain platforms nearby carried the homes
  of families important enough to live close to the temples.
architecture: >-
  The building resembles the House of the Chultun, later on this walk, which has a raised base and
  an entrance divided by columns. Some house platforms look tilted. The ground inside the wall
  dips like a shallow bowl, and many of them were built on its slopes.
significance: >-
  A Maya home was also a small model of the universe. Inscriptions tell how the gods began the
  present world by setting three stones, often read as a hearth. Maya tradition also finds three
  hearthstones among the stars of Orion, with the nebula between them as the fire.
facts:
  - Cooking maize with mineral lime, called nixtamalization, loosens the hulls and makes the grain more nourishing.
  - The grinding slab is called a metate, and its hand stone a mano.
  - Tortillas may have reached the Maya late, from other parts of Mexico.
  - Archaeologists know the house as Structure 34.
captions:
  northwest-house-today.webp: A low, roofless stone house with two columns stands just inside the northwest gate.
  northwest-house-detail.webp: An artist’s impression of a Maya household, with pole-and-thatch houses on low platforms, maize, a hearth and a grinding stone.
