name: Ek Balam
region: Yucatán, Mexico
tagline: A king’s tomb behind a monster’s jaws
description: >-
  Three walls ring the centre of Ek Balam. Its Acropolis holds the tomb of King Ukit Kan Le’k
  Tok’, behind a stucco doorway shaped like a monster’s open jaws. The Maya buried that facade
  under rubble, and so preserved it.
