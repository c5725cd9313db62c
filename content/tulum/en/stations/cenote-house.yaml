title: House of the Cenote
narration: |
  Think back over your journey to Tulum, and try to remember crossing a river.
  You almost certainly did not.
  Plenty of rain falls here, but the ground is limestone, and it drinks like a sponge.
  The rivers run underneath, in the dark, through flooded caves, all the way to the sea.

  Now find the stone house near the north wall, and look at the rock below it.
  That dark opening is a cenote.
  Here the roof of a cave has given way, and people can reach the water.
  The word is what Spanish ears made of the Maya name for such a well.
  There are thousands across the peninsula, and the Maya settled beside them as other peoples settled on riverbanks.

  This one lay inside the wall, which would have been a comfort in a siege.
  When Stephens came, he could still see the remains of steps going down into it.
  Imagine taking them with an empty jar, out of the glare and into the cool, then climbing back with the jar full.
  He found the water slightly salty, and his party drank from a hollow in a nearby rock instead.

  For the Maya, those steps led somewhere else as well.
  A cenote was a doorway to the underworld, where the dead went to meet their gods and ancestors.
  So the daily errand of fetching water took you to the edge of another world.

  From water we go to air.
  Follow the path round to the Temple of the Wind God.
background: >-
  The Yucatán Peninsula is an old seabed, built largely of coral and other marine limestone. When
  sea levels fell, rainwater worked into its cracks and hollowed out caves. Some cenotes hold both
  fresh and salt water, which meet at a boundary called a halocline.
architecture: >-
  The house measures about 11 by 10 metres and stands near the northeast gate, with the cenote at
  one corner. It is divided into two main rooms and two smaller ones. Their ceilings had already
  fallen when Stephens described the building in 1842.
significance: >-
  A source of water inside the wall would have been valuable to a town built for defence. Cenotes
  were also places of ceremony. A masonry house set right beside this one suggests that access to
  it mattered, though nobody knows who controlled it.
facts:
  - The Maya word behind “cenote” is written ts’onot or dzonot.
  - The Maya sometimes widened cave mouths to make the water easier to reach.
  - 'Chichén Itzá is named after a cenote: “at the mouth of the well of the Itzá”.'
  - Archaeologists know the house as Structure 35.
captions:
  cenote-house-today.webp: A partly ruined stone house sits on a limestone ledge above the dark mouth of a cave.
  cenote-house-detail.webp: An artist’s impression in cutaway shows the house, the limestone beneath it and steps leading down to the water.
