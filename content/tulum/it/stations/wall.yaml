title: Le mura e la torre di guardia
narration: |
  Trova l’angolo in cui le mura piegano verso il mare, e guarda in alto.
  La stanzetta quadrata lassù è nota come torre di guardia.
  Da qui le mura corrono a sud per quasi quattrocento metri, fino a una torre gemella.
  Da ogni torre puntano poi verso la costa.
  Sono tre lati, e al quarto pensa la scogliera.
  Ora guarda le pietre: grezze, piatte e posate senza malta.

  Nel 1842 lo scrittore americano John Lloyd Stephens venne qui con un artista inglese, Frederick Catherwood.
  Oggi li incontreremo spesso.
  In tutto lo Yucatán avevano sentito parlare di città murate, senza trovarne una che li convincesse.
  Poi una giovane guida del posto li condusse attraverso la foresta, dritti fin qui.
  La vegetazione era troppo fitta per tendere la corda, così salirono e presero le misure da sopra, tagliando spine tutto il giorno.

  In una torre trovarono qualcosa che forse non ti aspetti in un posto di guardia: un altare.
  Chi vegliava lassù, forse, pregava anche.
  Pure le mura sembrano aver avuto due compiti.
  Tenevano fuori i nemici e delimitavano un suolo sacro, dove sovrani e sacerdoti vivevano separati da tutti gli altri.

  Gli ingressi erano solo cinque, tutti stretti, e stai per attraversarne uno.
  Segui il sentiero oltre l’angolo e passa la porta, verso la Casa del Nord-Ovest.
background: >-
  Stephens e Catherwood cominciarono il rilievo dalla scogliera a sud-est e fecero il giro fino a
  ritrovare il mare. Gli alberi nascondevano la città a tal punto che ne capirono l’ordine solo
  disegnando la pianta: un rettangolo, con il Castillo al centro del lato verso il mare.
architecture: >-
  Le mura racchiudono un’area di circa 380 metri per 170. Sono alte all’incirca 4 metri e spesse
  6, anche se le cifre pubblicate variano. Due porte si aprono a nord, due a sud e una a ovest. Le
  torri sorgono sui due angoli verso l’entroterra, qualche gradino più in alto della cinta.
significance: >-
  La cinta racchiudeva il centro di un insediamento molto più vasto. All’interno si governava e si
  celebravano le cerimonie, mentre la gente di rango inferiore viveva fuori. Le sue tracce si
  estendono per diversi chilometri, perciò il sentiero fuori dalle mura attraversa già una parte
  della città antica.
facts:
  - Secondo le misure di Stephens, l’intera cinta era lunga 2800 piedi, circa 850 metri.
  - La torre sud-ovest è un quadrato di 3,7 metri di lato e ha due porte.
  - Nel 1842 in cima alle mura crescevano agavi spinose.
captions:
  wall-today.webp: Una piccola torre di guardia quadrata sorge sull’angolo nord-ovest della cinta di pietra grigia.
  wall-detail.webp: Ricostruzione artistica di Tulum dall’alto, con tre tratti di mura, cinque porte, due torri e il mare come quarto lato.
