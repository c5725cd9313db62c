title: House of the Chultun
narration: |
  Find the long, roofless house between you and the Temple of the Frescoes.
  When Stephens pushed his way inside, trees were growing out of the floor.
  The low platform just to the south is thought to have been a place of burial.
  But the house takes its name from something easy to overlook: a hole in the ground.

  A chultun is a Maya cistern, and here is how to make one.
  Cut an opening in the limestone, about as wide as your shoulders.
  Dig down through the hard crust into the softer rock, and then dig outward, until you are standing inside a giant bottle.
  Plaster the walls, so that they will hold water.
  Climb out, and pave the ground around the neck, sloping it gently inward.
  Fit a stone lid, and wait for the rainy season.

  At Tulum, archaeologists know of two that seem to have caught water this way.
  With a cenote inside the wall, the town could manage with few.
  But across the peninsula, in the hills around Uxmal, the groundwater lies more than sixty metres down.
  There the Maya dug thousands, and whole cities got through the dry season on stored rain.
  Sometimes, before climbing out for the last time, the plasterer modelled a little frog on the wall.
  Then the water rose over it, and it sat there in the dark.

  Go back toward the Castillo, and bear south to the Temple of the Initial Series.
background: >-
  This was probably the home of a high-ranking family. It appears to be one of three buildings
  that Stephens’s party came upon as they were about to leave Tulum. He recorded a damaged figure
  above its entrance, and the house is one of six in the town known to have a descending god.
architecture: >-
  The house measures about 14 by 8 metres and stands on a terrace 1.8 metres high. A central stair
  leads to an entrance with two columns. Inside are two long, parallel rooms and a smaller one,
  where Stephens saw an altar that he thought was for burning copal.
significance: >-
  Storing rain let the Maya live where there was no river, lake or cenote. Towns dug cisterns to
  match their numbers, so counting them gives a clue to population. A chultun that no longer held
  water could have a second life as a store for maize.
facts:
  - The house stands about 16 metres from the Temple of the Frescoes.
  - Large chultuns elsewhere in Yucatán held 30,000 litres or more.
  - Some lids had four channels cut in them to let the rain run through.
  - Archaeologists know the house as Structure 20.
captions:
  chultun-house-today.webp: The long, roofless House of the Chultun stands beside a low funerary platform.
  chultun-house-detail.webp: An artist’s impression in cutaway shows rain running into a bottle-shaped chultun cut in the rock.
