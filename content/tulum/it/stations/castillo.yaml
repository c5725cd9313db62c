title: El Castillo
narration: |
  Guarda verso il mare, e sali con gli occhi la grande scalinata.
  Questo è El Castillo, il castello, anche se l’edificio in cima è un tempio.
  Le due colonne all’ingresso da qui sembrano lisce, ma sono serpenti.
  Nella nicchia sopra ci sono i resti di un altro dio che si tuffa.
  Ora guarda le ali più basse, ai due lati.
  Sono le estremità di un edificio più antico, il cui centro è sepolto sotto quello nuovo.

  Stephens e Catherwood trovarono quei gradini coperti di alberi.
  I barcaioli aprirono un varco fino in cima, e i viaggiatori appesero le amache nel tempio e ci si sistemarono.
  Peccato, pensarono, che le porte dessero verso terra, e non sul panorama.
  Quella notte arrivò una tempesta dal mare, e conclusero che i costruttori la sapevano lunga.
  Le zanzare impiegarono tre notti a cacciarli.

  Il muro verso il mare è cieco, salvo due piccole aperture, che hanno una storia tutta loro.
  Al largo c’è una barriera corallina capace di squarciare una canoa nel buio.
  Immagina di accendere un fuoco nel tempio.
  Il muro è così spesso che un rematore vedrebbe entrambe le luci solo stando in asse, e quella linea potrebbe guidarlo in un varco della barriera.
  Negli anni Ottanta alcuni ricercatori presero in prestito una piroga per provarci.
  Che i Maya avessero un faro resta da dimostrare.
  Per Stephens, quei fori facevano solo entrare la brezza.

  Ora lascia il mare e va’ verso il Tempio degli Affreschi.
background: >-
  Il Castillo domina un recinto interno di dodici strutture, separato dalla città da un muretto.
  Il suo cortile era un luogo di cerimonie pubbliche e di danze. Se i navigatori spagnoli del 1518
  videro davvero Tulum, era probabilmente questa l’alta torre di cui riferirono.
architecture: >-
  L’edificio crebbe per fasi fino a circa 30 metri di larghezza e 12 di altezza, di cui 7,5 di
  piattaforma. Il tempio ha due stanze a volta con panche lungo i muri, e mascheroni di stucco
  agli angoli del fregio. Due tempietti fiancheggiano i piedi della scalinata.
significance: >-
  È l’edificio più alto di Tulum, e i costruttori sfruttarono la scogliera per renderlo ancora più
  alto. Domina sia la città sia l’acqua, e si vede da molto lontano in mare. Con o senza fuochi,
  doveva essere un punto di riferimento per le canoe.
facts:
  - La scalinata è larga circa 9 metri, e Stephens contò 24 gradini.
  - Stephens trovò impronte rosse di mani sulle pareti interne del tempio.
  - Catherwood disegnò il Castillo con una mano in tasca, per salvarla dalle zanzare, e il fondo dei pantaloni legato contro le formiche.
  - L’ipotesi del faro è stata proposta da Michael Creamer.
captions:
  castillo-today.webp: Vista da terra, una scalinata larga e ripida sale sul Castillo fino a un tempio con tre aperture.
  castillo-detail.webp: Ricostruzione artistica dell’ipotesi, non dimostrata, del faro, con due minuscole aperture illuminate al crepuscolo nel muro del Castillo verso il mare.
  castillo-reconstruction.webp: Ricostruzione artistica del Castillo, intonacato e dipinto, intorno al 1450.
