title: Tempio del Mare
narration: |
  Dopo il Castillo, qui è facile tirare dritto.
  Cerca tra i cespugli, vicino alla scogliera, una semplice stanza di pietra con una sola porta.
  È lunga meno di cinque metri.
  Eppure un piccolo edificio in questo punto, molto probabilmente proprio questo, tolse un dubbio a Stephens.

  In altre stanze di Tulum aveva visto dei fori in cima ai muri, e uno strato di macerie a terra.
  Sospettava tetti piani, ma erano crollati tutti.
  Poi qui si chinò per passare da una porta, alzò gli occhi e ne trovò uno ancora al suo posto.
  Quattro travi di legno andavano da muro a muro.
  Di traverso c’erano pali più sottili, tanto fitti da toccarsi, e sopra una spessa crosta di malta e ciottoli.
  Chissà come, quel legno aveva resistito all’umidità, agli insetti e alle tempeste.

  Notò altre due cose.
  Ai lati dell’ingresso erano murate grandi conchiglie, per reggere la porta, pensò.
  E contro la parete di fondo c’era un altare, con sopra una rozza pietra triangolare.
  La città era vuota da circa duecentocinquanta anni, e la foresta ne copriva le strade.
  Ma quella pietra sembrava essere stata usata non molto tempo prima.
  Stephens prese nota, e passò ad altro.
  A quanto pare, qualcuno conosceva ancora la strada.

  Tienilo a mente mentre segui le mura verso l’interno, fino all’ultima tappa, la Porta Sud.
background: >-
  Il nome Tempio del Mare è moderno. Stephens descrisse un edificio senza nome sul ciglio della
  scogliera, verso l’angolo sud-est delle mura, e lo segnò sulla pianta per il suo tetto di legno.
  La posizione corrisponde a quella di questo tempio, anche se l’identificazione non è certa.
architecture: >-
  La stanza misurata da Stephens era di circa 4,6 metri per 3, e all’interno era alta poco più di
  2 metri. Le travi principali erano spesse circa 15 centimetri, e i pali di traverso la metà. La
  malta era stata stesa fresca e si era indurita in un’unica lastra compatta.
significance: >-
  L’architettura maya è nota soprattutto per la volta in pietra, anche perché i tetti di legno si
  conservano molto di rado. Questo tetto spiega perché oggi i palazzi di Tulum sono a cielo
  aperto, mentre i templi a volta sono ancora coperti. Quando le travi marcivano, veniva giù
  l’intera copertura.
facts:
  - Nel pensiero maya, il mare d’oriente era l’origine delle nuvole di pioggia.
  - La conchiglia simboleggiava il mare, il respiro e il vento, e si suonava come una tromba.
  - Per gli archeologi il tempio è la Struttura 54.
captions:
  sea-temple-today.webp: Il Tempio del Mare, una piccola e semplice stanza di pietra, sorge tra la macchia sulla scogliera.
  sea-temple-detail.webp: Ricostruzione artistica dell’ingresso invaso dalla vegetazione, come lo trovò Stephens, con grandi conchiglie ai lati e un altare all’interno.
