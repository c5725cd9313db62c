title: La scogliera e il cielo dei Maya
narration: |
  Tieniti a buona distanza dal bordo, e guarda dove il mare incontra il cielo.
  Per un astronomo senza telescopio, quella linea netta è un ottimo strumento.
  Se venissi qui a ogni alba, vedresti il sole sorgere sempre un po’ più a nord fino a giugno, poi più a sud fino a dicembre.
  I Maya allinearono molti edifici con il sole di certi giorni, un aiuto per fissare semine e feste.

  Ora immagina di arrivare un’ora prima, al buio.
  Bassa sull’acqua brilla una luce più viva di ogni stella.
  È Venere, e gli osservatori maya ne sapevano a memoria le abitudini.
  Per mesi sorge prima del sole, poi scompare.
  Torna nel cielo della sera, resta per mesi e sparisce di nuovo, per circa otto giorni.
  Poi un mattino rieccola, laggiù sul mare.
  Il giro completo dura circa 584 giorni.

  Sappiamo che lo misurarono, perché quel numero compare in uno dei pochissimi libri maya superstiti, il Codice di Dresda.
  Con le sue tavole, un sacerdote poteva prevedere il ritorno del pianeta con molti anni di anticipo.
  Aveva buoni motivi per volere un preavviso.
  Le figure accanto ai numeri mostrano la stella del mattino come un guerriero che scaglia lance, e sotto giacciono le sue vittime.
  La cosa più bella del cielo era armata.

  Torna con i piedi per terra e segui il sentiero a sud, lungo la costa, verso il Tempio del Mare.
background: >-
  Il Codice di Dresda è un libro maya dipinto, proveniente dallo Yucatán e spesso datato al
  Duecento, quando Tulum stava crescendo. Cinque delle sue pagine seguono Venere per cinque cicli.
  Insieme fanno 2920 giorni, esattamente otto anni di 365 giorni, dopo i quali lo schema si ripete
  quasi uguale.
architecture: >-
  L’archeologo Ivan Šprajc ha misurato l’orientamento degli edifici in tutti i bassopiani maya. Su
  questa costa ne ha trovati molti rivolti ai punti estremi della Luna sull’orizzonte, spesso
  insieme ad altri rivolti al sole dei solstizi. Ritiene infondate le diffuse affermazioni sugli
  allineamenti equinoziali.
significance: >-
  Per i Maya astronomia, agricoltura e religione erano parti di un unico sapere. Potresti sentir
  parlare di raggi di sole che attraversano le finestre di Tulum in giorni speciali. Le versioni
  non concordano sulle date, e un allineamento da solo non prova che i costruttori lo abbiano
  voluto.
facts:
  - Il Codice di Dresda divide ogni ciclo di Venere in periodi di 236, 90, 250 e 8 giorni.
  - Su questa costa il culto della Luna era particolarmente importante.
  - Dal Castillo, Stephens vide scivolare ai piedi della scogliera un pesce che stimò lungo da 8 a 10 piedi, fino a 3 metri.
captions:
  clifftop-today.webp: Una scala di legno scende dalla cima della scogliera alla spiaggia sotto il Castillo.
  clifftop-detail.webp: Ricostruzione artistica di un osservatore del cielo sulla scogliera prima dell’alba, con Venere che splende sul mare.
