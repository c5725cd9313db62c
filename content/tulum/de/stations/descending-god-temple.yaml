title: Tempel des Herabsteigenden Gottes
narration: |
  Blicken Sie über die niedrige Mauer zum höchsten Gebäude und suchen Sie den kleinen Tempel daneben, zur Bucht hin.
  Er hat eine einzige Tür und eine schmale Treppe.
  Falls er Ihnen schief vorkommt: Ihre Augen sind in Ordnung.
  Die Wände sind schief, die Tür ist schief, und offenbar wurde er so gebaut.

  Direkt über der Tür ist eine Nische mit einer Figur.
  Von hier ist sie schwer zu erkennen, also beschreibe ich sie Ihnen.
  Für nachher gibt es auch ein Bild auf Ihrem Handy.
  Oben, wo man den Kopf erwartet, sind zwei gespreizte Beine.
  Das Gesicht ist unten, mit einem Kopfschmuck, und die Hände halten etwas.
  Dieser Gott stürzt sich kopfüber vom Himmel, und seit Jahrhunderten ist er kurz vor der Landung.

  Er erscheint an mindestens sechs Gebäuden in Tulum, die Menschen hier kannten also gewiss seinen Namen.
  Uns ist er verloren gegangen.
  Manche Forscher sehen einen Bienengott im Anflug auf eine Blüte.
  Andere sehen den Planeten Venus, die sinkende Sonne oder fallenden Regen.
  Eine weitere Theorie macht ihn zum jungen Maisgott, dem Blätter aus dem Kopf sprießen.
  Es könnte mehreres stimmen, denn die Maya nannten die Venus auch den Wespenstern.
  Honig, Licht, Regen oder Mais: Was Sie auch wählen, er scheint etwas herabzubringen, das die Menschen brauchten.
  Behalten Sie die Eingänge im Auge, denn Sie werden ihn wiedersehen.

  Ein paar Schritte weiter liegt das Haus der Säulen.
background: >-
  Stephens erkannte die kopfstehende Figur wieder, denn er hatte schon in Sayil, auf der anderen
  Seite der Halbinsel, eine gesehen. Wandbilder bedeckten den Tempel einst innen und außen, er
  fand sie fast völlig verwittert vor. Restauratoren pflegen, was geblieben ist, und der Raum ist
  für Besucher gesperrt.
architecture: >-
  Die Erbauer schütteten einen älteren Tempel zu und nutzten ihn als Sockel. Der gewölbte Raum
  darauf misst nur 3,7 mal 2,1 Meter und hat an jedem Ende eine Bank. Die sehr niedrige Tür weist
  nach Westen, ein kleines Fenster in der Ostwand blickt zum Meer.
significance: >-
  Der Kunsthistoriker Arthur Miller deutete die Malereien unter dem Ostfenster als Szenen von
  Geburt und Erneuerung und verband den Tempel mit der Venus als Morgenstern. Das würde zu einer
  Stadt passen, die nach der Morgenröte benannt ist. Es bleibt eine Deutung unter mehreren.
facts:
  - Der Bienengott der Maya, den man in der Figur vermutet, heißt Ah Muzen Cab.
  - Karl Taube schlug 1992 die Deutung als Maisgott vor.
  - Restauratoren haben das Dach nach traditionellem Verfahren mit Seife und Alaun abgedichtet.
  - Der Tempel, Struktur 5, steht etwa 12 Meter nördlich des Castillo.
captions:
  descending-god-temple-today.webp: Der kleine, schiefe Tempel des Herabsteigenden Gottes steht auf einem hohen Sockel mit schmaler Treppe.
  descending-god-temple-detail.webp: Künstlerische Darstellung der Stuckfigur, die in ihrer Nische kopfüber herabstürzt, die Beine nach oben gespreizt.
  descending-god-temple-reconstruction.webp: Künstlerische Darstellung des Tempels des Herabsteigenden Gottes um 1450, verputzt und bemalt.
