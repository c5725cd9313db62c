# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first. Phoneme tags are X-SAMPA.

# Every number that a narration writes in digits
'564': fünfhundert vierundsechzig
'584': fünfhundert vierundachtzig
'1200': zwölfhundert
'1450': vierzehnhundert fünfzig
'1502': fünfzehnhundert zwei
'1518': fünfzehnhundert achtzehn
'1842': achtzehnhundert zweiundvierzig
'1847': achtzehnhundert siebenundvierzig
'1924': neunzehnhundert vierundzwanzig
1980er: neunzehnhundert achtziger
'2023': zweitausend dreiundzwanzig

# Maya, Nahuatl and Spanish words
Bix a beel: '<phoneme ph="\"bi:S"/> <phoneme ph="?a.\"be:l"/>'
Castillo: '<phoneme ph="kas.\"ti:.jo:"/>'
Cenote: '<phoneme ph="se.\"no:.te"/>'
Chaac: '<phoneme ph="\"tSa:k"/>'
Chili: '<phoneme ph="\"tSi:.li"/>'
Chultún: '<phoneme ph="tSUl.\"tu:n"/>'
Cobá: '<phoneme ph="ko.\"ba:"/>'
Ehécatl: '<phoneme ph="?e.\"he:.ka.t@l"/>'
Halach Uinic: '<phoneme ph="ha.\"latS"/> <phoneme ph="?u.i.\"ni:k"/>'
Itzamná: '<phoneme ph="?It.sam.\"na:"/>'
Ix Chel: '<phoneme ph="?IS.\"tSEl"/>'
Kopal: '<phoneme ph="ko.\"pa:l"/>'
Kukulcán: '<phoneme ph="ku.kUl.\"ka:n"/>'
Maya: '<phoneme ph="\"ma:.ja"/>'
Maya-Herrschers: '<phoneme ph="\"ma:.ja"/> Herrschers'
Maya-Namen: '<phoneme ph="\"ma:.ja"/> Namen'
Maya-Sprache: '<phoneme ph="\"ma:.ja"/> Sprache'
Maya-Städte: '<phoneme ph="\"ma:.ja"/> Städte'
Popol Vuh: '<phoneme ph="po.\"pOl"/> <phoneme ph="\"vu:"/>'
Sevilla: '<phoneme ph="se.\"vIl.ja"/>'
Tamales: '<phoneme ph="ta.\"ma:.lEs"/>'
Tortillas: '<phoneme ph="tO6.\"ti:.jas"/>'
Tulum: '<phoneme ph="tu.\"lu:m"/>'
Uicab: '<phoneme ph="?u.i.\"ka:p"/>'
María: Maria
Uxmal: '<phoneme ph="?US.\"ma:l"/>'
Yucatán: '<phoneme ph="ju.ka.\"ta:n"/>'
Zama: '<phoneme ph="sa.\"ma:"/>'

# English names
Cabot: '<phoneme ph="\"kE.b@t"/>'
Catherwood: '<phoneme ph="\"kE.z6.vUt"/>'
Frederick: Fredderick
John Lloyd: Dschonn Leud
Stephens: '<phoneme ph="\"sti:.v@ns"/>'

# Rare German words, whose spelling does not fix their reading
Initialserie: Initial-Serie
Maisteig: Mais-Teig
Stele: '<phoneme ph="\"Ste:.l@"/>'
Wespenstern: Wespen-Stern
