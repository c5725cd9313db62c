title: Temple of the Wind God
narration: |
  Before you look at anything, notice which way the wind is blowing.
  Now find the little temple standing alone on the headland, and look at what it stands on.
  The room is square, but its base is rounded, in a town where almost everything has corners.

  That curve gave the temple its modern name.
  In central Mexico, round temples belonged to the wind god, Ehécatl, a form of the feathered serpent whom the Maya called Kukulcán.
  The Aztecs said that when the sun was new, it hung motionless in the sky until he blew it on its way.
  He also swept the road for the rain gods.
  If you have felt the gust before a tropical downpour, you know why.
  You may hear that this temple whistled to warn of hurricanes.
  It is a good tale, still waiting for evidence.

  Now look just north of the temple for a row of stone boxes.
  Those are temples too, in miniature, with doorways that no adult could walk through.
  The Maya built such shrines up and down this coast.
  Worshippers stayed outside, and probably reached in to leave food, or a smouldering lump of the tree resin called copal.
  Some archaeologists think they were asking for rain and harvests, and others that they were honouring their ancestors.
  Whoever the smoke was meant for, the wind delivered it.

  Our next station, beside this headland, is the Cove.
background: >-
  Mexico’s National Institute of Anthropology and History calls this cluster of buildings the
  Kukulcán Group. The link with the wind god rests on the shape of the temple’s base, by
  comparison with round temples elsewhere. What the people of Tulum called it is unknown.
architecture: >-
  The temple is a single vaulted room with one door, which faces north. Steps climb the base on
  the same side, and two mouldings run round the top of the walls. The remains of a small altar
  were found inside, and traces of sculpture on the roof.
significance: >-
  Miniature shrines are a mark of the East Coast style in the last centuries before the Spanish
  invasion. They turn up in public precincts and in family compounds alike. At Cobá, people set
  them on top of pyramids that were already centuries old.
facts:
  - Aztec artists showed the wind god in a red mask shaped like a beak.
  - In some myths, the wind god also gave people the ability to love.
  - The temple is Structure 45, and the shrines are Structures 39 to 44.
captions:
  wind-temple-today.webp: The small Temple of the Wind God stands on its round base on a rocky headland above the sea.
  wind-temple-detail.webp: An artist’s impression of three miniature shrines with offerings at their doors and copal smoke rising.
