# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first.

# Every number that a narration writes in digits or Roman numerals
'564': quinientos sesenta y cuatro
'584': quinientos ochenta y cuatro
'1200': mil doscientos
'1450': mil cuatrocientos cincuenta
'1502': mil quinientos dos
'1518': mil quinientos dieciocho
'1842': mil ochocientos cuarenta y dos
'1847': mil ochocientos cuarenta y siete
'1924': mil novecientos veinticuatro
'2023': dos mil veintitrés
XVI: dieciséis

# Maya and Nahuatl words. The voice reads z as "th" and x as "ks", and has no "sh" phoneme.
Bix a beel: bis a bel
Chaac: '<phoneme ph="\"t_Sak"/>'
Ehécatl: Ejécatl
Halach Uinic: Jalach Huiník
Itzamná: Itsamná
Ixchel: Ischel
México: Méjico
Tulum: Tulúm
Uicab: '<phoneme ph="u_^i.\"kab"/>'
Uxmal: Usmal
Vuh: '<phoneme ph="\"bu"/>'
Zamá: Samá

# English names
Cabot: '<phoneme ph="\"ka.bot"/>'
Catherwood: '<phoneme ph="\"ka.De4.ud"/>'
Frederick: Fréderik
John Lloyd: Yon Lóid
Stephens: Estívens

# Spanish words that the voice misreads or stresses wrongly
antigüedad: antiguhedad
aztecas: astécas
caracol: caracól
edificio bajo: edificio bájo
kilómetro: quilómetro
muro bajo: muro bájo
