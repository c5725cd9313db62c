# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first.

# Every number that a narration writes in digits
'564': five sixty-four
'584': five hundred and eighty-four
'1200': twelve hundred
'1450': fourteen fifty
'1502': fifteen oh two
'1518': fifteen eighteen
'1842': eighteen forty-two
'1847': eighteen forty-seven
'1924': nineteen twenty-four
1980s: nineteen eighties
'2023': twenty twenty-three

# Maya, Nahuatl and Spanish words
Bix a beel: beesh ah bale
cacao: kah cow
Castillo: kah steeyo
Cenote: seh no tay
cenote: seh no tay
Chaac: chock
Chultun: chool toon
chultun: chool toon
Cobá: ko bah
copal: ko pahl
Ehécatl: eh heh cottle
Halach Uinic: hah lotch wee neek
Itzamná: eats ahm nah
Ix Chel: eesh chell
Kukulcán: coo cool con
María Uicab: Maria wee cob
Popol Vuh: po pole voo
Tulum: too loom
Uxmal: oosh mahl
Yucatán: Yucatan
Zama: sah mah

# English words that the voice misreads. Unaided, it rhymes "wind" with "kind".
honouring: honoring
kilometre: kilometer
metres: meters
modelled: modeled
stela: steela
Wind: winned
wind: winned
