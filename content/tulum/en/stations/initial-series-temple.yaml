title: Temple of the Initial Series
narration: |
  Here is a small building with a large puzzle attached.
  Look for the one-room temple just south of the Castillo.
  Near it, Stephens and Catherwood found the pieces of a carved stone slab, the kind called a stela.
  It shows a lord in full regalia, framed by hieroglyphs, and among the hieroglyphs is a date.

  The Maya were exact about dates.
  They counted every single day since the creation of the present world, more than five thousand years ago.
  The days were bundled into twenties, then into years, then into twenties of years, and so on upward.
  We call this the Long Count, and when it opens an inscription, an Initial Series.
  A dot stood for one, and a bar for five.
  There was even a sign for zero.

  Work through the count on this stone, and you arrive at the year 564.
  And there is the puzzle, because that is more than six hundred years older than the buildings around you.
  Was there an earlier town here, which has all but vanished?
  Or did somebody haul the stone from another city, perhaps Cobá, far off through the forest?
  If so, it was already an antique when it arrived, and someone thought it worth a great deal of sweat.
  It has since travelled farther still, for the British Museum in London bought it in 1924.

  For more Maya arithmetic, follow the path up to the Clifftop.
background: >-
  The temple is named after Stela 1, which bears the earliest date known from Tulum. That date is
  sometimes given as the year of the town’s founding, but a stone that may have been moved cannot
  prove it. The archaeologist Thomas Gann owned the stela before it went to London.
architecture: >-
  The temple is a small, single room on the south side of the Castillo’s precinct. The stela is a
  limestone slab about 1.8 metres tall, carved in low relief. Water has worn its surface, and
  parts of its base are missing.
significance: >-
  Long Count dates let historians place Maya events to the day. The system had dropped out of use
  before the Spanish arrived, replaced by a shorter count. It ran alongside a ritual calendar of
  260 days and a year of 365, which came back into step every 52 years.
facts:
  - By the usual reckoning, the Long Count starts on 11 August 3114 BC.
  - The Long Count’s units are 1, 20, 360, 7,200 and 144,000 days long.
  - The lord on the stela wears the headdress of the god K’awiil and the skirt of the maize god.
  - Archaeologists know the temple as Structure 9.
captions:
  initial-series-temple-today.webp: The small, one-room Temple of the Initial Series stands on a low platform.
  initial-series-temple-detail.webp: An artist’s impression of Stela 1, with a standing lord framed by columns of glyphs and bar-and-dot numerals.
