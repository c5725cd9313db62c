title: Tempio del Dio del Vento
narration: |
  Prima ancora di guardare, senti da che parte soffia il vento.
  Ora trova il piccolo tempio solitario sul promontorio, e osserva su che cosa poggia.
  La stanza è quadrata, ma la base è tondeggiante, in una città dove quasi tutto ha spigoli.

  È quella curva ad avergli dato il nome moderno.
  Nel Messico centrale i templi rotondi erano del dio del vento, Ehécatl, una forma del serpente piumato che i Maya chiamavano Kukulcán.
  Per gli Aztechi, il sole appena nato restò immobile in cielo, finché lui non lo mise in moto con un soffio.
  Spazzava anche la strada agli dèi della pioggia.
  Se hai sentito la folata che precede un acquazzone tropicale, sai perché.
  Forse ti diranno che questo tempio fischiava per annunciare gli uragani.
  È una bella storia, ancora in attesa di prove.

  Ora cerca, appena a nord del tempio, una fila di scatole di pietra.
  Sono templi anche quelli, in miniatura, con porte da cui nessun adulto passerebbe.
  I Maya costruirono tempietti così lungo tutta questa costa.
  I fedeli restavano fuori, e probabilmente allungavano un braccio per lasciare del cibo, o un grumo fumante di copale, la resina di un albero.
  Per alcuni archeologi chiedevano pioggia e raccolti, per altri onoravano gli antenati.
  A chiunque fosse destinato il fumo, il vento lo recapitava.

  La prossima tappa, accanto a questo promontorio, è la Caletta.
background: >-
  L’Istituto nazionale di antropologia e storia del Messico chiama questo insieme di edifici
  Gruppo Kukulcán. Il legame con il dio del vento si fonda sulla forma del basamento, per
  confronto con i templi rotondi di altri luoghi. Non si sa come lo chiamassero gli abitanti di
  Tulum.
architecture: >-
  Il tempio è un’unica stanza a volta con una sola porta, rivolta a nord. Sullo stesso lato una
  scala sale sul basamento, e due modanature corrono lungo la sommità dei muri. All’interno sono
  stati trovati i resti di un piccolo altare, e sul tetto tracce di sculture.
significance: >-
  I tempietti in miniatura sono un tratto dello stile della Costa Orientale negli ultimi secoli
  prima dell’invasione spagnola. Compaiono sia nei recinti pubblici sia nei complessi familiari. A
  Cobá furono collocati in cima a piramidi già vecchie di secoli.
facts:
  - Gli artisti aztechi raffiguravano il dio del vento con una maschera rossa a forma di becco.
  - In alcuni miti, il dio del vento donò agli esseri umani anche la capacità di amare.
  - Il tempio è la Struttura 45, e i tempietti sono le Strutture da 39 a 44.
captions:
  wind-temple-today.webp: Il piccolo Tempio del Dio del Vento sorge sulla sua base rotonda, su un promontorio roccioso sopra il mare.
  wind-temple-detail.webp: Ricostruzione artistica di tre tempietti in miniatura, con offerte sulla soglia e fumo di copale che sale.
