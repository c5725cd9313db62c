title: Tempio del Dio Discendente
narration: |
  Guarda oltre il muretto verso l’edificio più alto, poi trova il piccolo tempio lì accanto, dal lato della caletta.
  Ha una sola porta e una scala stretta.
  Se ti sembra storto, ci vedi benissimo.
  I muri pendono, la porta pende, e pare che sia stato costruito proprio così.

  Appena sopra la porta c’è una nicchia con una figura.
  Da qui si distingue a fatica, quindi te la descrivo.
  C’è anche un’immagine sul telefono, per dopo.
  In alto, dove ti aspetteresti una testa, ci sono due gambe divaricate.
  Il viso è in basso, con un copricapo, e le mani reggono qualcosa.
  Si tuffa dal cielo a testa in giù, e da secoli sta per arrivare.

  Compare su almeno sei edifici di Tulum, quindi qui di certo ne conoscevano il nome.
  Noi lo abbiamo perduto.
  Alcuni studiosi ci vedono un dio delle api, che sta per posarsi su un fiore.
  Altri il pianeta Venere, il sole al tramonto o la pioggia che cade.
  Per un’altra teoria è il giovane dio del mais, con le foglie che gli spuntano dalla testa.
  Più d’una potrebbe essere vera, perché un nome maya di Venere era stella vespa.
  Miele, luce, pioggia e mais: qualunque cosa tu scelga, sembra portare giù qualcosa di cui la gente aveva bisogno.
  Tieni d’occhio le porte, perché lo rivedrai.

  Pochi passi più avanti sul sentiero c’è la Casa delle Colonne.
background: >-
  Stephens riconobbe la figura capovolta perché ne aveva già vista una a Sayil, dall’altra parte
  della penisola. Un tempo le pitture coprivano questo tempio dentro e fuori, e lui le trovò quasi
  cancellate. I restauratori si prendono cura di ciò che resta, e la stanza è chiusa ai
  visitatori.
architecture: >-
  I costruttori riempirono un tempio più antico e lo usarono come basamento. La stanza a volta in
  cima misura appena 3,7 metri per 2,1, con una panca a ogni estremità. La porta, bassissima, è
  rivolta a ovest, e una finestrella nella parete est guarda il mare.
significance: >-
  Lo storico dell’arte Arthur Miller ha letto le pitture sotto la finestra est come scene di
  nascita e rinnovamento, e ha collegato il tempio a Venere come stella del mattino. Sarebbe in
  sintonia con una città che porta il nome dell’alba. Resta un’interpretazione fra le tante.
facts:
  - Il dio maya delle api proposto per la figura è Ah Muzen Cab.
  - Karl Taube ha avanzato l’ipotesi del dio del mais nel 1992.
  - I restauratori hanno impermeabilizzato il tetto con un trattamento tradizionale a base di sapone e allume.
  - Il tempio, la Struttura 5, sorge circa 12 metri a nord del Castillo.
captions:
  descending-god-temple-today.webp: Il Tempio del Dio Discendente, piccolo e inclinato, sorge su un alto basamento con una scala stretta.
  descending-god-temple-detail.webp: Ricostruzione artistica della figura di stucco che si tuffa a testa in giù nella sua nicchia, con le gambe divaricate in alto.
  descending-god-temple-reconstruction.webp: Ricostruzione artistica del Tempio del Dio Discendente, intonacato e dipinto, intorno al 1450.
