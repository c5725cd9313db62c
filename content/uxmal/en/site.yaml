name: Uxmal
region: Yucatán, Mexico
tagline: Stone mosaics in the Puuc hills
description: >-
  Uxmal was built mainly between 700 and 1000, by masons who covered its walls in mosaics of cut
  stone. The frieze of the Governor’s Palace alone uses some 20,000 pieces. Over it all stands the
  Pyramid of the Magician.
