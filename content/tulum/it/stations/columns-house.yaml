title: Casa delle Colonne
narration: |
  Volta le spalle al mare e trova l’ampio edificio senza tetto, con una fila di colonne all’interno.
  Era una delle dimore più grandi di Tulum, spesso chiamata il Gran Palazzo.
  Oggi è tutta sole e pietra nuda, e dà un’idea proprio sbagliata.
  Immaginiamo allora una visita, mentre la famiglia è ancora in casa.

  Per prima cosa, posa delle travi di legno su quelle colonne e stendi sopra un tetto piano.
  Ora immagina di entrare dalla porta principale, sul lato sud.
  Per un attimo, dopo tanta luce, non vedi nulla.
  Poi dalla penombra escono le colonne, sei, lungo tutta la sala principale.
  Nessuno ti offre una sedia.
  Ti siedi su una panca addossata al muro, che probabilmente sarà il tuo letto, se resti per la notte.
  Si parla forse del tempo, o di una canoa che tarda ad arrivare dall’Honduras.
  Magari senti odore d’incenso, perché la famiglia ha un tempietto in casa.

  Poi qualcosa si muove a una finestrella, e la luce cambia.
  È una tenda.
  Possiamo esserne quasi certi, perché gli anelli che reggevano le tende sono ancora nei muri.
  È sparito il tetto, è sparita la stoffa, e così i nomi di tutti quelli che vissero qui.
  Eppure sappiamo che in questa casa qualcuno, un giorno, volle un po’ d’ombra, o un po’ d’intimità.

  La visita è finita: prosegui finché non hai davanti El Castillo.
background: >-
  Qui, tra la Casa dell’Halach Uinic e il Tempio degli Affreschi, vivevano alcuni degli abitanti
  più importanti di Tulum. Il recinto del Castillo era a pochi passi. Entrambi i nomi
  dell’edificio sono descrizioni moderne delle sue rovine.
architecture: >-
  La casa nacque con una pianta a L, e solo in seguito si aggiunse un’ala a ovest. Una volta in
  pietra può coprire solo uno spazio stretto, come mostrano i templi della città. Con colonne e
  legname i costruttori ottennero sale abbastanza ampie per una riunione.
significance: >-
  I templi mostrano il culto pubblico di una città, e questa casa mostra la vita quotidiana delle
  sue famiglie più in vista. Sotto lo stesso tetto ci si sedeva, si dormiva e si celebravano i
  riti religiosi. L’ala aggiunta fa pensare a una famiglia le cui esigenze crebbero nel tempo.
facts:
  - Le finestre con gli anelli per le tende sono nella stanza stretta sul retro.
  - Stephens notò anelli di pietra anche nel Castillo, ai due lati di una porta interna.
  - Per gli archeologi la casa è la Struttura 21.
captions:
  columns-house-today.webp: Una fila di colonne di pietra si alza all’interno dell’ampio palazzo senza tetto.
  columns-house-detail.webp: Ricostruzione artistica dell’interno, con colonne sotto un tetto a travi, panche lungo i muri e tende appese ad anelli.
  columns-house-reconstruction.webp: Ricostruzione artistica della Casa delle Colonne, con il tetto, intonacata e dipinta, intorno al 1450.
