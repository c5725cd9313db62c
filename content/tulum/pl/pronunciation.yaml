# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first.

# Every number that a narration writes in digits, with the words that decide its case
rok 564: rok pięćset sześćdziesiąty czwarty
około 584: około pięciuset osiemdziesięciu czterech
rokiem 1200 a 1450: rokiem tysiąc dwusetnym a tysiąc czterysta pięćdziesiątym
około 1450 roku: około tysiąc czterysta pięćdziesiątego roku
W 1502 roku: W tysiąc pięćset drugim roku
W 1518 roku: W tysiąc pięćset osiemnastym roku
W 1842 roku: W tysiąc osiemset czterdziestym drugim roku
W 1847 roku: W tysiąc osiemset czterdziestym siódmym roku
w 1924 roku: w tysiąc dziewięćset dwudziestym czwartym roku
latach 80. XX wieku: latach osiemdziesiątych dwudziestego wieku
w 2023 roku: w dwa tysiące dwudziestym trzecim roku

# Maya, Nahuatl and Spanish words
Bix a beel: bisz a bel
Castillo: Kastijo
Chaac: Czak
chili: czili
Chultun: Czultun
Chultunem: Czultunem
Cobá: Koba
Ehecatl: Ehekatl
Halach Uinic: Halacz Łinik
Halach Uinica: Halacz Łinika
Itzamna: Icamna
Ix Chel: Isz Czel
María Uicab: Maria Łikab
Popol Vuh: Popol Wuch
tortille: tortije
Uxmal: Uszmal
Zama: Sama

# English names
Cabot: Kabot
Catherwood: Kaderłud
Frederick: Frederik
John Lloyd: Dżon Lojd
Stephens: Stiwens
Stephensa: Stiwensa
Stephensowi: Stiwensowi
