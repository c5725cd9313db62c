# Displayed text, and what the speech engine is given in its place.
# Keys are case-sensitive and match whole words, longest first.
# The voice misreads è and ù inside a word, so most names are X-SAMPA tags. In a tag, write
# i_^ and u_^ for j and w, which are dropped, and 4 for a single r.

# Every number that a narration writes in digits
'564': cinquecentosessantaquattro
'584': cinquecentottantaquattro
'1200': milleduecento
'1450': millequattrocentocinquanta
'1502': millecinquecentodue
'1518': millecinquecentodiciotto
'1842': milleottocentoquarantadue
'1847': milleottocentoquarantasette
'1924': millenovecentoventiquattro
'2023': duemila venti tre

# Maya, Nahuatl and Spanish words
Bix a beel: '<phoneme ph="\"biS"/> a <phoneme ph="\"bE:l"/>'
Castillo: '<phoneme ph="kas.\"ti:.i_^o"/>'
Chaac: '<phoneme ph="\"t_Sak"/>'
Chultun: '<phoneme ph="t_Sul.\"tun"/>'
chultun: '<phoneme ph="t_Sul.\"tun"/>'
Cobá: '<phoneme ph="ko.\"ba"/>'
Ehécatl: '<phoneme ph="e.\"E:.katl"/>'
Halach Uinic: '<phoneme ph="a.\"lat_S"/> <phoneme ph="u_^i.\"nik"/>'
Honduras: '<phoneme ph="on.\"du:.4as"/>'
Itzamná: '<phoneme ph="i.t_sam.\"na"/>'
Ixchel: '<phoneme ph="iS.\"t_SEl"/>'
Kukulcán: '<phoneme ph="ku.kul.\"kan"/>'
María Uicab: 'Marìa <phoneme ph="u_^i.\"kab"/>'
Popol Vuh: '<phoneme ph="po.\"pO:l"/> <phoneme ph="\"vu"/>'
tamales: '<phoneme ph="ta.\"ma:.les"/>'
tortillas: '<phoneme ph="to4.\"ti:.i_^as"/>'
Tulum: '<phoneme ph="tu.\"lum"/>'
Uxmal: '<phoneme ph="uS.\"mal"/>'
Yucatán: '<phoneme ph="i_^u.ka.\"tan"/>'
Zamá: '<phoneme ph="sa.\"ma"/>'

# English names
British Museum: '<phoneme ph="\"b4i:.tiS"/> <phoneme ph="mi_^u.\"zi:.um"/>'
Cabot: '<phoneme ph="\"ka:.bot"/>'
Catherwood: '<phoneme ph="\"ka:.de4.u_^ud"/>'
Frederick: '<phoneme ph="\"f4E:.de.4ik"/>'
John Lloyd: 'Giòn <phoneme ph="\"lO:i_^d"/>'
Stephens: '<phoneme ph="\"sti:.vens"/>'

# Italian words that the voice misreads or stresses wrongly
alberi: àlberi
albero: àlbero
americano: americàno
angoli: àngoli
argine: àrgine
attimo: àttimo
autobus: '<phoneme ph="\"a:u_^.to.bus"/>'
bottiglia: '<phoneme ph="bot.\"tiL.La"/>'
camere: càmere
cerimonie: '<phoneme ph="t_Se.4i.\"mO:.ni_^e"/>'
cinquant’anni: cinquantanni
ciottoli: '<phoneme ph="\"t_SO:t.to.li"/>'
Computo: '<phoneme ph="\"kom.pu.to"/>'
conchiglia: '<phoneme ph="kon.\"kiL.La"/>'
conchiglie: '<phoneme ph="kon.\"kiL.Le"/>'
Cristoforo: Cristòforo
dèi: '<phoneme ph="\"dE:i_^"/>'
disfecero: '<phoneme ph="dis.\"fe:.t_Se.4o"/>'
fermati: '<phoneme ph="\"fe4.ma.ti"/>'
galea: '<phoneme ph="ga.\"lE:.a"/>'
geroglifici: '<phoneme ph="d_Ze.4o.\"gli:.fi.t_Si"/>'
giovane: '<phoneme ph="\"d_Zo:.va.ne"/>'
giù: '<phoneme ph="\"d_Zu"/>'
grigia: '<phoneme ph="\"g4i:.d_Za"/>'
Immagina: '<phoneme ph="im.\"ma:.d_Zi.na"/>'
immagina: '<phoneme ph="im.\"ma:.d_Zi.na"/>'
intemperie: '<phoneme ph="in.tem.\"pE:.4i_^e"/>'
intonaco: intònaco
macerie: '<phoneme ph="ma.\"t_SE:.4i_^e"/>'
macina: '<phoneme ph="\"ma:.t_Si.na"/>'
minuscoli: '<phoneme ph="mi.\"nus.ko.li"/>'
nicchia: '<phoneme ph="\"nik.ki_^a"/>'
orecchie: '<phoneme ph="o.\"4ek.ki_^e"/>'
ottimo: òttimo
paglia: '<phoneme ph="\"paL.La"/>'
penisola: penìsola
pentole: '<phoneme ph="\"pen.to.le"/>'
poggia: '<phoneme ph="\"pO:d_Z.d_Za"/>'
prestito: '<phoneme ph="\"p4Es.ti.to"/>'
Prosegui: '<phoneme ph="p4o.\"se:.gu_^i"/>'
prosegui: '<phoneme ph="p4o.\"se:.gu_^i"/>'
raccoglierli: '<phoneme ph="4ak.\"kO:L.Le4.li"/>'
resina: '<phoneme ph="\"4E:.zi.na"/>'
Rimettiamone: '<phoneme ph="4i.met.\"ti_^a:.mo.ne"/>'
riuscì: '<phoneme ph="4i.uS.\"Si"/>'
sabbia: '<phoneme ph="\"sab.bi_^a"/>'
scaglia: '<phoneme ph="\"skaL.La"/>'
Scarica: Scàrica
scatole: '<phoneme ph="\"ska:.to.le"/>'
scimmie: '<phoneme ph="\"Sim.mi_^e"/>'
sedia: '<phoneme ph="\"sE:.di_^a"/>'
Segui: '<phoneme ph="\"se:.gu_^i"/>'
segui: '<phoneme ph="\"se:.gu_^i"/>'
semine: '<phoneme ph="\"se:.mi.ne"/>'
Siviglia: '<phoneme ph="si.\"viL.La"/>'
superstiti: '<phoneme ph="su.\"pE4.sti.ti"/>'
tacchino: tacchìno
tenera: '<phoneme ph="\"tE:.ne.4a"/>'
Tienilo: '<phoneme ph="\"ti_^E:.ni.lo"/>'
Tieniti: '<phoneme ph="\"ti_^E:.ni.ti"/>'
un’altra: unàltra
un’idea: un idea
un’immagine: un immagine
un’ipotesi: un ipòtesi
un’iscrizione: un iscrizione
un’ora: un ora
Venere: '<phoneme ph="\"vE:.ne.4e"/>'
visita: vìsita
voltati: vòltati
