title: Casa del Nord-Ovest
narration: |
  Sei dentro la città, e la prima ad accoglierti è la casa di qualcuno.
  Cerca l’edificio basso e senza tetto vicino alla porta.
  Muri e colonne di pietra fanno pensare a una famiglia di un certo rango.
  Molti, anche dentro le mura, vivevano in case di pali e paglia, su basse piattaforme.
  Le case sono marcite da tempo, ma camminando ne vedrai le piattaforme nell’erba.

  Rimettiamone in piedi una per un attimo, in un mattino di seicento anni fa.
  Dal tetto di palma filtra il fumo di un fuoco acceso fra tre pietre.
  In ginocchio davanti a una lastra, una donna macina il mais che ha bollito con un po’ di calce.
  Lo stesso raschiare arriva da tutte le case intorno.
  L’impasto diventerà tamales o tortillas, da mangiare con fagioli, zucca e peperoncino.

  Il mais contava tanto che i Maya degli altopiani del Guatemala narrarono questa storia in un libro, il Popol Vuh.
  Gli dèi volevano creature capaci di parlare con loro e di onorarli.
  Fecero uomini di fango, e quelli si disfecero.
  Provarono col legno, ma gli uomini di legno dimenticarono i creatori, e perfino le loro pentole si ribellarono.
  I superstiti fuggirono sugli alberi e divennero scimmie.
  Alla fine gli dèi provarono con l’impasto di mais, e quegli uomini siamo noi.

  A ogni cucina serve acqua, perciò prendi il sentiero in direzione del mare, verso la Casa del Cenote.
background: >-
  Questa casa deve il nome soltanto alla sua posizione nella cinta, e nessuno sa chi vi abitasse.
  Lo spazio dentro le mura spettava alle persone di rango. Anche le semplici piattaforme qui
  intorno reggevano le case di famiglie abbastanza importanti da vivere vicino ai templi.
architecture: >-
  L’edificio somiglia alla Casa del Chultun, più avanti lungo il percorso, che ha un basamento
  rialzato e un ingresso diviso da colonne. Alcune piattaforme delle case sembrano inclinate.
  Dentro le mura il terreno si incava come una ciotola poco profonda, e molte furono costruite sui
  suoi pendii.
significance: >-
  La casa maya era anche un piccolo modello dell’universo. Le iscrizioni narrano che gli dèi
  diedero inizio al mondo attuale posando tre pietre, spesso interpretate come un focolare. La
  tradizione maya ritrova le tre pietre del focolare anche fra le stelle di Orione, e la nebulosa
  in mezzo è il fuoco.
facts:
  - La cottura del mais con la calce, detta nixtamalizzazione, stacca la buccia e rende i chicchi più nutrienti.
  - La lastra per macinare si chiama metate, e la pietra che si impugna si chiama mano.
  - Le tortillas potrebbero essere arrivate tardi fra i Maya, da altre parti del Messico.
  - Per gli archeologi la casa è la Struttura 34.
captions:
  northwest-house-today.webp: Una casa di pietra bassa e senza tetto, con due colonne, sorge appena oltre la porta nord-ovest.
  northwest-house-detail.webp: Ricostruzione artistica di un’abitazione maya, con case di pali e paglia su basse piattaforme, mais, un focolare e una macina.
