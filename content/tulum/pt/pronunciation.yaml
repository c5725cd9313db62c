# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first.

# Every number that a narration writes in digits or Roman numerals
'564': quinhentos e sessenta e quatro
'584': quinhentos e oitenta e quatro
'1200': mil e duzentos
'1450': mil quatrocentos e cinquenta
'1502': mil quinhentos e dois
'1518': mil quinhentos e dezoito
'1842': mil oitocentos e quarenta e dois
'1847': mil oitocentos e quarenta e sete
'1924': mil novecentos e vinte e quatro
anos 1980: anos oitenta
'2023': dois mil e vinte e três
XVI: dezesseis

# Maya, Nahuatl and Spanish words
Bix a beel: Bich a bél
Castillo: Castilho
Chaac: Tchác
Chultun: Tchultum
Ehécatl: Errécatl
Halach Uinic: Ralátch Winíque
Itzamná: Itsamná
Ixchel: Ichtchél
Kukulcán: Cuculcã
Popol Vuh: Popól Vu
Uicab: Wicáb
Uxmal: Uchmál
Zamá: Samá

# English names
Cabot: Cábot
Catherwood: Cáderud
Frederick: Fréderik
John Lloyd: Djón Lóid
Stephens: Stívens

# Words in which the voice chooses the wrong vowel or stress
areia: arêia
cera: cêra
cerca: cêrca
cerco: cêrco
cheio: chêio
crosta: crôsta
de cor: de cór
dessem: dêssem
Dresden: Drésden
ergueram: erguêram
meio: mêio
passeio: passêio
poços: póços
porque: porquê
reboco: rebôco
seja: sêja
torre: tôrre
tosca: tôsca
vespa: vêspa
