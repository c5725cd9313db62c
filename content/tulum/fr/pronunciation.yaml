# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first. Phoneme tags are X-SAMPA.

# Every number that a narration writes in digits
'564': cinq cent soixante-quatre
'584': cinq cent quatre-vingt-quatre
'1200': mille deux cents
'1450': mille quatre cent cinquante
'1502': mille cinq cent deux
'1518': mille cinq cent dix-huit
'1842': mille huit cent quarante-deux
'1847': mille huit cent quarante-sept
'1924': mille neuf cent vingt-quatre
'1980': mille neuf cent quatre-vingt
'2023': deux mille vingt-trois

# Maya, Nahuatl and Spanish words
Bix a beel: biche a bèle
Castillo: Castiyo
Chaac: Tchaque
Chultun: Tchoultoune
chultun: tchoultoune
Cobá: Coba
Ehécatl: Éhécatle
Halach Uinic: Halatche Ouinique
Itzamná: Itsame-na
Ix Chel: Iche Tchèle
Kukulcán: Koukoulkane
María Uicab: Maria Ouicabe
Popol Vuh: Popole Vou
tamales: tamalèsse
tortillas: tortiya
Tulum: Touloume
Uxmal: Ouchmale
Yucatán: Youcatane
Zama: Sama

# English names
British Museum: Britiche Miouziomme
Cabot: Cabotte
Frederick Catherwood: Frédérik Cazeur-woude
Catherwood: Cazeur-woude
John Lloyd: Djonne Loïde
Stephens: '<phoneme ph="sti.\"vEnz"/>'

# French words with an irregular ending or a ligature
cœur: coeur
Colomb: Colon
encens: ençan
maïs: maïsse
œil: euil
