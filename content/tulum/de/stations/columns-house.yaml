title: Haus der Säulen
narration: |
  Wenden Sie sich vom Meer ab und suchen Sie das breite Gebäude ohne Dach, in dem eine Säulenreihe steht.
  Es war eines der größten Wohnhäuser in Tulum und heißt oft der Große Palast.
  Heute ist da nur Sonne und nackter Stein, und das gibt ein ganz falsches Bild.
  Stellen wir uns also einen Besuch vor, solange die Familie noch zu Hause ist.

  Legen Sie zuerst Holzbalken über die Säulen, und darauf ein flaches Dach.
  Nun treten Sie in Gedanken durch den Haupteingang an der Südseite.
  Nach dem grellen Licht sehen Sie einen Moment lang gar nichts.
  Dann tauchen die Säulen aus dem Dunkel auf, sechs Stück, den ganzen Hauptraum entlang.
  Niemand bietet Ihnen einen Stuhl an.
  Sie sitzen auf einer gemauerten Bank an der Wand, und wenn Sie über Nacht bleiben, ist das wohl auch Ihr Bett.
  Man spricht vielleicht vom Wetter, oder von einem überfälligen Kanu aus Honduras.
  Womöglich duftet es nach Räucherwerk, denn die Familie hat ihren eigenen Schrein im Haus.

  Da regt sich etwas an einem kleinen Fenster, und das Licht verändert sich.
  Es ist ein Vorhang.
  Das wissen wir ziemlich sicher, denn die Ringe für die Vorhänge stecken noch in den Wänden.
  Das Dach ist fort, der Stoff ist fort, und fort sind die Namen aller, die hier lebten.
  Und doch wissen wir, dass jemand in diesem Haus einmal ein wenig Schatten wollte, oder ein wenig Privatsphäre.

  Unser Besuch ist zu Ende, gehen Sie also weiter, bis Sie vor El Castillo stehen.
background: >-
  Einige der wichtigsten Einwohner Tulums lebten hier, zwischen dem Haus des Halach Uinic und dem
  Tempel der Fresken. Der Bezirk des Castillo lag nur wenige Schritte entfernt. Beide Namen des
  Gebäudes sind moderne Beschreibungen seiner Ruine.
architecture: >-
  Das Haus war zunächst L-förmig angelegt und erhielt später einen Westflügel. Ein Steingewölbe
  kann nur einen schmalen Raum überspannen, wie die Tempel der Stadt zeigen. Mit Säulen und Balken
  ließen sich Räume bauen, die breit genug für eine Versammlung waren.
significance: >-
  Tempel zeigen, wie eine Stadt öffentlich ihre Götter verehrte, und dieses Haus zeigt den Alltag
  ihrer führenden Familien. Man saß, schlief und feierte religiöse Zeremonien unter einem Dach.
  Der angebaute Flügel deutet auf einen Haushalt, dessen Bedürfnisse mit der Zeit wuchsen.
facts:
  - Die Fenster mit den Vorhangringen liegen im schmalen Raum an der Rückseite.
  - Auch im Castillo bemerkte Stephens Steinringe, zu beiden Seiten einer Innentür.
  - In der Archäologie heißt das Haus Struktur 21.
captions:
  columns-house-today.webp: In dem breiten Palast ohne Dach ragt eine Reihe steinerner Säulen auf.
  columns-house-detail.webp: Künstlerische Darstellung des Innenraums mit Säulen unter einer Balkendecke, Bänken an den Wänden und Vorhängen an Ringen.
  columns-house-reconstruction.webp: Künstlerische Darstellung des Hauses der Säulen um 1450, überdacht, verputzt und bemalt.
