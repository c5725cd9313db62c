title: Temple of the Descending God
narration: |
  Look across the low wall toward the tallest building, then find the small temple beside it, on the side nearer the cove.
  It has one doorway and a narrow stair.
  If it seems crooked, your eyes are fine.
  The walls lean, the door leans, and it appears to have been built that way.

  Just above the door is a niche with a figure in it.
  It is hard to make out from here, so let me describe it.
  There is also a picture on your phone, for afterward.
  At the top, where you would expect a head, are two legs, spread apart.
  The face is at the bottom, under a headdress, and the hands are holding something.
  He is diving out of the sky, head first, and he has been about to arrive for centuries.

  He appears on at least six buildings at Tulum, so people here surely knew his name.
  We have lost it.
  Some scholars see a god of bees, coming in to land on a flower.
  Others see the planet Venus, or the setting sun, or falling rain.
  Another theory makes him the young god of maize, with leaves sprouting from his head.
  More than one could be true, for a Maya name for Venus was the wasp star.
  Honey, light, rain and maize: whichever you choose, he seems to be bringing down something that people needed.
  Keep an eye on the doorways, because you will see him again.

  A few steps farther along the path is the House of the Columns.
background: >-
  Stephens recognized the upside-down figure, because he had already seen one at Sayil, across the
  peninsula. Murals once covered this temple inside and out, and he found them almost worn away.
  Conservators look after what remains, and the room is closed to visitors.
architecture: >-
  The builders filled in an earlier temple and used it as a base. The vaulted room on top measures
  only 3.7 by 2.1 metres, with a bench at each end. Its very low door faces west, and a small
  window in the east wall looks toward the sea.
significance: >-
  The art historian Arthur Miller read the paintings below the east window as scenes of birth and
  renewal, and linked the temple with Venus as the morning star. That would suit a town named
  after the dawn. It remains one interpretation among several.
facts:
  - The Maya bee god proposed for the figure is Ah Muzen Cab.
  - Karl Taube put forward the maize god reading in 1992.
  - Conservators have waterproofed the roof with a traditional treatment of soap and alum.
  - The temple, Structure 5, stands about 12 metres north of the Castillo.
captions:
  descending-god-temple-today.webp: The small, leaning Temple of the Descending God stands on a tall base with a narrow stair.
  descending-god-temple-detail.webp: An artist’s impression of the stucco figure diving head first in its niche, with its legs spread above it.
  descending-god-temple-reconstruction.webp: An artist’s impression of the Temple of the Descending God, plastered and painted, in about 1450.
