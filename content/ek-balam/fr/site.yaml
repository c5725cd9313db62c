name: Ek Balam
region: Yucatán, Mexique
tagline: Une tombe royale dans la gueule d’un monstre
description: >-
  Trois murailles ceignent le centre d’Ek Balam. Son Acropole abrite la tombe du roi Ukit Kan Le’k
  Tok’, derrière une porte en stuc qui figure la gueule ouverte d’un monstre. En ensevelissant
  cette façade sous des remblais, les Mayas l’ont préservée.
