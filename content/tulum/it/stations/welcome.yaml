title: Benvenuti nella Città dell’Alba
narration: |
  Nel 1518, alcune navi spagnole scendevano lungo questa costa.
  Verso il tramonto passarono davanti a una città così grande che Siviglia, scrisse un testimone, non sarebbe parsa né maggiore né migliore.
  Aveva una torre altissima.
  A riva, una folla alzava e abbassava due bandiere, per chiamare gli stranieri.
  Le navi tirarono dritto.

  Quella città era probabilmente questa, e oggi tu puoi entrarci.
  Ti do il benvenuto a Tulum.
  Cerca tra gli alberi, accanto al sentiero, un lungo argine di pietra grigia.
  Sono le mura, e Tulum significa proprio muro.
  Pare che gli abitanti chiamassero la città Zamá, cioè alba, perché guarda il sole che sorge.
  Erano Maya, e costruirono quasi tutto ciò che vedrai tra il 1200 e il 1450.
  A quel tempo molte città maya delle foreste del sud erano vuote da secoli, mentre su questa costa fervevano i commerci.

  Il nostro percorso ha sedici tappe, in poco più di un chilometro.
  Ogni racconto parte da solo quando arrivi, quindi il telefono può restare in tasca.
  Quando senti la mia voce, fermati, cerca un po’ d’ombra e ascolta fino in fondo prima di ripartire.
  Ti ruberò meno di due minuti, poi ti dirò dove andare.
  Per favore, resta dietro le corde e lascia le arrampicate alle iguane.
  Ora segui il sentiero verso nord, fuori dalla città, fino alla prossima tappa: le mura e la torre di guardia.
background: >-
  Tulum appartiene al Postclassico tardo, l’ultimo periodo della storia maya prima dell’invasione
  spagnola. A quel tempo i contadini maya vivevano in villaggi da ben più di duemila anni. La
  città sopravvisse di qualche decennio alle prime spedizioni spagnole, e alla fine del
  Cinquecento era ormai vuota.
architecture: >-
  Gli edifici seguono lo stile della Costa Orientale della penisola dello Yucatán. Osserva le
  piattaforme basse, le porte strette, i muri svasati verso l’esterno e le due fasce di modanature
  sotto il tetto. Gli ingressi più ampi sono divisi da colonne. Gran parte della pietra grezza che
  vedi era un tempo nascosta da intonaco e colore.
significance: >-
  Si dice spesso che la civiltà maya sia finita intorno all’anno 900, quando molte città del sud
  furono abbandonate. Gran parte di Tulum fu costruita almeno tre secoli dopo. I suoi templi, le
  pitture murali e le merci importate mostrano che cosa era diventata la vita dei Maya quando gli
  europei la videro per la prima volta.
facts:
  - La città sorge su una scogliera calcarea alta circa 12 metri.
  - Juan de Grijalva guidò la spedizione del 1518, e Juan Díaz ne scrisse il resoconto.
  - Il territorio attorno alle rovine è parco nazionale dal 1981.
  - 'Sacbé, il nome di questa guida, significa «strada bianca»: una via maya rialzata e pavimentata.'
captions:
  welcome-today.webp: Un sentiero bianco corre all’ombra degli alberi fuori dalle mura occidentali, dove un’iguana riposa sulle pietre.
  welcome-detail.webp: Ricostruzione artistica della città dipinta sulla scogliera all’alba, con una nave spagnola del 1518 al largo.
