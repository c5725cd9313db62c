title: The Wall and Watchtower
narration: |
  Find the corner where the wall turns toward the sea, and look up.
  The small square room on top is known as a watchtower.
  From here the wall runs almost four hundred metres south, to a second tower just like it.
  From each tower it heads for the coast.
  That makes three sides, and the cliff takes care of the fourth.
  Now look at the stones themselves, rough and flat, and stacked without any mortar.

  In 1842, the American writer John Lloyd Stephens came here with an English artist, Frederick Catherwood.
  We will meet them often today.
  All over Yucatán they had heard tales of walled cities, without finding one they could be sure of.
  Then a young local guide led them through the forest, straight to this.
  The undergrowth was too thick for their measuring line, so they climbed up and measured along the top, hacking through thorns all day.

  Inside one tower, they found something you might not expect in a guard post: an altar.
  Whoever kept watch up there may also have prayed there.
  The wall seems to have had two jobs as well.
  It kept enemies out, and it marked off sacred ground, where rulers and priests lived apart from everyone else.

  There were only five ways in, all of them narrow, and you are about to walk through one.
  Follow the path around the corner and through the gate, to the House of the Northwest.
background: >-
  Stephens and Catherwood began their survey at the southeast cliff and worked round to the sea
  again. Trees hid the town so completely that they only saw its order when they drew the plan: a
  rectangle, with the Castillo in the central position on the seaward side.
architecture: >-
  The wall encloses about 380 by 170 metres. It is roughly 4 metres high and 6 metres thick,
  though published figures vary. Two gates open to the north, two to the south and one to the
  west. The towers stand on the two inland corners, a few steps above the rampart.
significance: >-
  The enclosure held the centre of a much larger settlement. Government and ceremony went on
  inside, while people of lower rank lived beyond it. Their remains stretch for several
  kilometres, so the path outside the wall already runs through part of the ancient town.
facts:
  - Stephens measured the whole circuit at 2,800 feet, about 850 metres.
  - The southwest tower is 3.7 metres square and has two doorways.
  - Spiny agaves were growing out of the top of the wall in 1842.
captions:
  wall-today.webp: A small square watchtower stands on the northwest corner of the grey stone rampart.
  wall-detail.webp: An artist’s impression of Tulum from above, with three walls, five gates, two towers and the sea as its fourth side.
