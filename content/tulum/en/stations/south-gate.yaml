title: The South Gate
narration: |
  Find the narrow passage through the wall, but before you take it, turn and look back across the city.
  By the end of the sixteenth century, after the Spanish invasion and the diseases that came with it, these houses were empty.
  Visitors often ask where the Maya went.

  In 1847, five years after Stephens left, the Maya of Yucatán rose up to fight for their land and their freedom.
  The struggle is called the Caste War, and in these forests it lasted more than fifty years.
  The rebels took their orders from holy crosses that were said to speak.
  At Tulum, the voice of the crosses was interpreted by a woman, María Uicab, priestess and commander, whom people called the Queen of Tulum.
  A writer of that century reported that villagers still came regularly to the Castillo.
  There, in the temple of their ancestors, they lit wax candles and burned copal.

  So the answer is that the Maya are here.
  About three quarters of a million people in Mexico speak the Maya language of this peninsula, and millions more speak its relatives.
  You may hear it today, on the bus or in the market.
  The everyday greeting is “Bix a beel”, which means, how is your road?

  Ours ends at this gate.
  Mind your head as you go through, as people have done for centuries.
  Thank you for walking with me.
  Goodbye, and may your road be a good one.
background: >-
  The Caste War lasted from 1847 to 1901. Maya forces came close to taking the whole peninsula
  before they were driven back into the eastern forests. There they governed themselves, united by
  the faith of the Talking Cross, and Tulum became one of its centres.
architecture: >-
  This is one of two gates in the south wall, each about 1.5 metres wide by Stephens’s measure.
  The rampart is so thick that a gate is really a short passage, easy to watch and to block. The
  second watchtower stands at the inland end of this wall.
significance: >-
  Tulum remained a sacred place long after people stopped living in it. Today some seven million
  Maya live in Mexico and Central America, with about thirty languages among them. Yucatec Maya is
  widely spoken, but fewer children are learning it than before.
facts:
  - Mexico’s census of 2020 counted 774,755 speakers of Yucatec Maya.
  - Followers of the Talking Cross were called Cruzob, from the Spanish word for cross and a Maya plural ending.
  - The Carnegie Institution published Samuel Lothrop’s study of the ruins in 1924.
  - If someone greets you with “Bix a beel”, answer “Ma’alob”, which means “fine”.
captions:
  south-gate-today.webp: A narrow, stone-roofed gate leads through the thick south wall.
  south-gate-detail.webp: An artist’s impression of candles and copal burning before a wooden cross inside the Castillo in the nineteenth century.
