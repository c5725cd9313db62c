title: Tempio degli Affreschi
narration: |
  Questo edificio ti sta guardando.
  Trova il tempio a due piani con quattro colonne tozze e osserva, appena sopra, gli angoli della facciata.
  Aspetta un attimo, e compare un occhio, poi un naso adunco, una bocca all’ingiù e un mento.
  Ogni angolo è il volto di un vecchio dio, forse Itzamná, il creatore, o Chaac, il dio della pioggia.

  Stephens e Catherwood per poco non se lo persero.
  I bagagli erano pronti quando il loro compagno, il dottor Cabot, inseguì nella foresta due tacchini selvatici.
  Poco dopo gridava di aver trovato un altro edificio.
  Gli alberi erano così fitti che Stephens, dal Castillo, non vedeva né dottore né tempio.
  Teneva alle sue scarpe, e bisognò convincerlo ad andare a vedere.
  Ridotti alle ultime due tortillas, se ne andarono, e tornarono il mattino dopo a disegnarlo.

  Dietro le colonne c’è un tempio più antico e più piccolo, con pitture murali del 1450 circa.
  Non puoi entrare, quindi immagina figure turchesi su un fondo scuro come la notte.
  Dei serpenti si intrecciano tra fiori, frutti e offerte.
  Una dea porta due minuscoli dèi della pioggia.
  Si pensa che sia Ixchel, che vegliava sulla luna, la medicina e il parto.
  La galleria costruita intorno la ripara dalle intemperie da oltre cinque secoli.

  Dalla stessa caccia al tacchino saltò fuori la prossima tappa, appena più all’interno: la Casa del Chultun.
background: >-
  Nessun altro edificio di Tulum conserva tanta parte della sua decorazione. Figure di stucco
  occupano tre nicchie della facciata, con un dio discendente in quella centrale, e impronte rosse
  di mani segnano il tempio superiore. Spesso viene definito un osservatorio, ma questa guida non
  ne ha trovato prove.
architecture: >-
  Il tempio è rivolto a ovest e misura circa 8,2 metri per 5,8. In origine era un’unica stanza a
  volta con un altare. Più tardi fu circondato su tre lati da una galleria, in parte riempita poi
  di pietre per reggere il peso di una nuova stanza in cima.
significance: >-
  Le pitture raffigurano gli dèi maya in una maniera vicina ai libri dipinti dei Mixtechi di
  Oaxaca, molto più a ovest. Gli studiosi la chiamano stile Mixteca-Puebla. La sua presenza qui
  dimostra che i pittori di Tulum conoscevano l’arte di regioni lontane del Messico.
facts:
  - Una stele davanti al tempio reca una data che è stata letta come 1263.
  - Ixchel aveva un celebre santuario sulla vicina isola di Cozumel.
  - Questo fu l’unico edificio in cui Stephens vide una stanza costruita direttamente sopra un’altra.
  - Per gli archeologi il tempio è la Struttura 16.
captions:
  frescoes-temple-today.webp: Il Tempio degli Affreschi, a due piani, ha una fila di colonne in basso e mascheroni di stucco agli angoli.
  frescoes-temple-detail.webp: Ricostruzione artistica della pittura murale, in turchese su fondo scuro, con una dea che porta due piccoli dèi della pioggia.
  frescoes-temple-reconstruction.webp: Ricostruzione artistica del Tempio degli Affreschi, intonacato e dipinto, intorno al 1450.
