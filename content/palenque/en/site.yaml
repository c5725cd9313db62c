name: Palenque
region: Chiapas, Mexico
tagline: The city of King Pakal
description: >-
  Pakal ruled Palenque for 68 years, from 615 to 683. The Temple of the Inscriptions was built to
  hold his tomb. He lay hidden inside it until the archaeologist Alberto Ruz reached the burial
  chamber in 1952.
