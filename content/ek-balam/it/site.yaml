name: Ek Balam
region: Yucatán, Messico
tagline: La tomba di un re dietro le fauci di un mostro
description: >-
  Tre cinte di mura circondano il centro di Ek Balam. La sua Acropoli custodisce la tomba del re
  Ukit Kan Le’k Tok’, dietro un portale di stucco a forma di fauci spalancate di un mostro. I Maya
  seppellirono quella facciata sotto il pietrame, e così la conservarono.
