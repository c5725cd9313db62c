title: House of the Columns
narration: |
  Turn away from the sea, and find the wide, roofless building with a row of columns standing inside it.
  This was one of Tulum’s largest homes, often called the Great Palace.
  Today it is all sunlight and bare stone, which gives quite the wrong idea.
  So let us imagine a visit, while the family is still at home.

  First, lay wooden beams across the tops of those columns, and spread a flat roof over them.
  Now picture yourself stepping through the main door, on the south side.
  For a moment, after the glare, you can see nothing at all.
  Then the columns come out of the gloom, six of them, down the length of the main room.
  Nobody offers you a chair.
  You sit on a bench built against the wall, and if you stay the night, that will probably be your bed.
  The talk might be of the weather, or of a canoe that is overdue from Honduras.
  You may catch the smell of incense, because the family has its own shrine in the house.

  Then something stirs at a small window, and the light shifts.
  It is a curtain.
  We can be fairly sure of that, because the rings that held the curtains have survived in the walls.
  The roof has gone, the cloth has gone, and so have the names of all who lived here.
  Yet we know that somebody in this house once wanted a little shade, or a little privacy.

  Our visit is over, so walk on until you face El Castillo.
background: >-
  Some of Tulum’s most important inhabitants lived here, between the House of the Halach Uinic and
  the Temple of the Frescoes. The precinct of the Castillo lay a few steps away. Both of the
  building’s names are modern descriptions of its ruins.
architecture: >-
  The house was first laid out in the shape of an L, and gained a west wing later. A stone vault
  can span only a narrow space, as the town’s temples show. Columns and timber let the builders
  make rooms wide enough for a gathering.
significance: >-
  Temples show how a town worshipped in public, and this house shows how its leading families
  lived from day to day. Sitting, sleeping and religious ceremony all took place under one roof.
  The added wing suggests a household whose needs grew over time.
facts:
  - The windows with curtain rings are in the narrow room at the back.
  - Stephens noted stone rings in the Castillo too, on each side of an inner doorway.
  - Archaeologists know the house as Structure 21.
captions:
  columns-house-today.webp: A row of stone columns rises inside the broad, roofless palace.
  columns-house-detail.webp: An artist’s impression of the interior, with columns under a beamed roof, benches along the walls and curtains hung from rings.
  columns-house-reconstruction.webp: An artist’s impression of the House of the Columns, roofed, plastered and painted, in about 1450.
