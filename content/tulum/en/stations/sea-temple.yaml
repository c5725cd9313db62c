title: Temple of the Sea
narration: |
  After the Castillo, this one is easy to walk past.
  Look among the bushes near the cliff for a plain stone room with a single doorway.
  It is less than five metres long.
  Yet a little building at this spot, very probably this one, answered a question for Stephens.

  In other rooms at Tulum he had seen holes along the tops of the walls, and a layer of rubble on the floor.
  He suspected flat roofs, but every one of them had fallen.
  Then he ducked through a doorway here, looked up, and found one still in place.
  Four wooden beams ran from wall to wall.
  Across them lay thinner poles, so close that they touched, and on top was a thick crust of mortar and pebbles.
  That timber had somehow outlasted the damp, the insects and the storms.

  He noticed two more things.
  On each side of the doorway, large sea shells had been set into the wall, to hold the door, he thought.
  And against the back wall stood an altar, with a rough, three-cornered stone on top.
  The town had been empty for some two hundred and fifty years, and forest covered its streets.
  But that stone looked as though it had been used not very long before.
  Stephens made a note of it, and went on to other things.
  It seems that somebody still knew the way here.

  Keep that thought as you follow the wall inland, to our last station, the South Gate.
background: >-
  The name Temple of the Sea is modern. Stephens described an unnamed building on the brow of the
  cliff, toward the southeast corner of the wall, and marked it on his plan for its wooden roof.
  Its position matches this temple, though the identification is not certain.
architecture: >-
  The room that Stephens measured was about 4.6 by 3 metres, and just over 2 metres high inside.
  Its main beams were about 15 centimetres thick and the poles across them half that. The mortar
  had been spread wet, and had set into one solid slab.
significance: >-
  Maya building is best known for the stone vault, partly because timber roofs so rarely survive.
  This one explains why Tulum’s palaces now stand open to the sky while its vaulted temples are
  still covered. When the beams rotted, the whole roof came down.
facts:
  - In Maya thought, the eastern sea was the source of rain clouds.
  - The conch shell stood for the sea, breath and wind, and was played as a trumpet.
  - Archaeologists know the temple as Structure 54.
captions:
  sea-temple-today.webp: The Temple of the Sea, a small, plain stone room, stands amid scrub on the cliff.
  sea-temple-detail.webp: An artist’s impression of the overgrown doorway as Stephens found it, with large shells beside it and an altar inside.
