title: Casa del Cenote
narration: |
  Ripensa al viaggio fino a Tulum, e prova a ricordare se hai attraversato un fiume.
  Quasi certamente no.
  Qui piove molto, ma il suolo è di calcare e beve come una spugna.
  I fiumi scorrono sotto, al buio, in grotte allagate, fino al mare.

  Ora trova la casa di pietra vicino alle mura nord, e guarda la roccia lì sotto.
  Quell’apertura scura è un cenote.
  Qui la volta di una grotta ha ceduto, e si può raggiungere l’acqua.
  La parola è ciò che le orecchie spagnole capirono del nome maya di questi pozzi.
  Nella penisola ce ne sono migliaia, e i Maya vi si stabilirono accanto come altri popoli in riva ai fiumi.

  Questo era dentro le mura: un bel conforto, in caso di assedio.
  Quando arrivò Stephens, si vedevano ancora i resti dei gradini che portavano giù.
  Immagina di scenderli con una giara vuota, dal sole accecante al fresco, e poi di risalire con la giara piena.
  Lui trovò l’acqua un po’ salata, e il suo gruppo preferì bere dall’incavo di una roccia vicina.

  Per i Maya, quei gradini portavano anche altrove.
  Un cenote era una porta sull’oltretomba, dove i morti andavano a incontrare gli dèi e gli antenati.
  Così la faccenda quotidiana di prendere l’acqua ti portava sulla soglia di un altro mondo.

  Dall’acqua passiamo all’aria.
  Segui la curva del sentiero verso il Tempio del Dio del Vento.
background: >-
  La penisola dello Yucatán è un antico fondale, formato in gran parte da corallo e altri calcari
  marini. Quando il livello del mare si abbassò, l’acqua piovana penetrò nelle fessure e scavò le
  grotte. Alcuni cenote contengono sia acqua dolce sia acqua salata, che si incontrano lungo un
  confine detto aloclino.
architecture: >-
  La casa misura circa 11 metri per 10 e sorge vicino alla porta nord-est, con il cenote a un
  angolo. È divisa in due stanze principali e due più piccole. I soffitti erano già crollati
  quando Stephens descrisse l’edificio, nel 1842.
significance: >-
  Una fonte d’acqua dentro le mura doveva essere preziosa per una città costruita per difendersi.
  I cenote erano anche luoghi di cerimonia. Una casa in muratura proprio accanto a questo fa
  pensare che l’accesso fosse importante, anche se nessuno sa chi lo controllasse.
facts:
  - La parola maya da cui deriva «cenote» si scrive ts’onot o dzonot.
  - A volte i Maya allargavano l’imbocco delle grotte per raggiungere meglio l’acqua.
  - 'Chichén Itzá prende il nome da un cenote: «alla bocca del pozzo degli Itzá».'
  - Per gli archeologi la casa è la Struttura 35.
captions:
  cenote-house-today.webp: Una casa di pietra in parte diroccata poggia su una sporgenza di calcare, sopra l’imbocco buio di una grotta.
  cenote-house-detail.webp: Una ricostruzione artistica in sezione mostra la casa, il calcare sottostante e i gradini che scendono all’acqua.
