title: Tempio della Serie Iniziale
narration: |
  Ecco un piccolo edificio con un grande enigma.
  Cerca il tempio di una sola stanza, appena a sud del Castillo.
  Lì vicino, Stephens e Catherwood trovarono i pezzi di una lastra scolpita, di quelle che chiamiamo stele.
  Raffigura un signore in vesti solenni, incorniciato da geroglifici, e tra i geroglifici c’è una data.

  Con le date, i Maya erano precisi.
  Contavano ogni singolo giorno dalla creazione del mondo attuale, più di cinquemila anni fa.
  Raggruppavano i giorni in ventine, poi in anni, poi in ventine di anni, e così via.
  Noi lo chiamiamo Lungo Computo e, quando apre un’iscrizione, Serie Iniziale.
  Un punto valeva uno, e una barra cinque.
  C’era perfino un segno per lo zero.

  Fai i conti su questa pietra, e arrivi all’anno 564.
  Ed ecco l’enigma, perché siamo più di seicento anni prima degli edifici che ti circondano.
  C’era qui una città più antica, quasi del tutto scomparsa?
  O qualcuno trascinò la pietra da un’altra città, forse Cobá, lontana nella foresta?
  In tal caso era già un pezzo d’antiquariato quando arrivò, e qualcuno pensò che valesse tanto sudore.
  Poi ha viaggiato ancora più lontano, perché nel 1924 la comprò il British Museum di Londra.

  Per altra aritmetica maya, sali lungo il sentiero verso la scogliera e il cielo dei Maya.
background: >-
  Il tempio deve il nome alla Stele 1, che reca la data più antica nota a Tulum. A volte quella
  data è indicata come l’anno di fondazione della città, ma una pietra che forse è stata spostata
  non può dimostrarlo. Prima di arrivare a Londra, la stele appartenne all’archeologo Thomas Gann.
architecture: >-
  Il tempio è un’unica piccola stanza sul lato sud del recinto del Castillo. La stele è una lastra
  di calcare alta circa 1,8 metri, scolpita a bassorilievo. L’acqua ne ha consumato la superficie,
  e mancano alcune parti della base.
significance: >-
  Le date del Lungo Computo permettono agli storici di collocare gli eventi maya al giorno esatto.
  Il sistema cadde in disuso prima dell’arrivo degli spagnoli, sostituito da un computo più breve.
  Procedeva accanto a un calendario rituale di 260 giorni e a un anno di 365, che tornavano a
  coincidere ogni 52 anni.
facts:
  - Secondo il calcolo più diffuso, il Lungo Computo comincia l’11 agosto 3114 a.C.
  - Le unità del Lungo Computo durano 1, 20, 360, 7200 e 144.000 giorni.
  - Il signore della stele indossa il copricapo del dio K’awiil e il gonnellino del dio del mais.
  - Per gli archeologi il tempio è la Struttura 9.
captions:
  initial-series-temple-today.webp: Il piccolo Tempio della Serie Iniziale, di una sola stanza, sorge su una bassa piattaforma.
  initial-series-temple-detail.webp: Ricostruzione artistica della Stele 1, con un signore in piedi tra colonne di glifi e numeri a punti e barre.
