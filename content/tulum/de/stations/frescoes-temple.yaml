title: Tempel der Fresken
narration: |
  Dieses Gebäude schaut Sie an.
  Suchen Sie den zweistöckigen Tempel mit vier stämmigen Säulen und betrachten Sie gleich darüber die vorderen Ecken.
  Nach einem Moment erscheint ein Auge, dann eine Hakennase, ein herabgezogener Mund und ein Kinn.
  Jede dieser Ecken ist das Gesicht eines alten Gottes, vielleicht des Schöpfers Itzamná oder des Regengottes Chaac.

  Stephens und Catherwood hätten den Tempel beinahe verpasst.
  Sie hatten schon gepackt, als ihr Begleiter, Doktor Cabot, zwei wilden Truthähnen in den Wald folgte.
  Bald rief er, er habe noch ein Gebäude gefunden.
  Die Bäume standen so dicht, dass Stephens vom Castillo aus weder Doktor noch Tempel sah.
  Aus Sorge um seine Schuhe musste er erst überredet werden, hinzugehen.
  Da nur noch zwei Tortillas übrig waren, brachen sie auf und kamen am nächsten Morgen zum Zeichnen wieder.

  Hinter den Säulen steht ein älterer, kleinerer Schrein, mit Wandbildern aus der Zeit um 1450.
  Hinein dürfen Sie nicht, denken Sie sich also türkisfarbene Figuren auf nachtdunklem Grund.
  Schlangen winden sich zwischen Blumen, Früchten und Opfergaben.
  Eine Göttin trägt zwei winzige Regengötter.
  Man hält sie für Ix Chel, die über den Mond, die Heilkunst und die Geburt wachte.
  Die Galerie ringsum schützt sie seit mehr als fünf Jahrhunderten vor Wind und Wetter.

  Dieselbe Truthahnjagd brachte auch unsere nächste Station ans Licht, ein kleines Stück landeinwärts: das Haus des Chultún.
background: >-
  Kein anderes Gebäude in Tulum hat so viel von seinem Schmuck bewahrt. Stuckfiguren füllen drei
  Nischen an der Front, in der mittleren ein Herabsteigender Gott, und rote Handabdrücke zeichnen
  den oberen Tempel. Oft wird der Bau Observatorium genannt, doch dafür hat dieser Audioguide
  keinen Beleg gefunden.
architecture: >-
  Der Tempel blickt nach Westen und misst etwa 8,2 mal 5,8 Meter. Am Anfang stand ein einzelner
  gewölbter Raum mit Altar. Später legte man auf drei Seiten eine Galerie darum und füllte dann
  einen Teil davon mit Steinen, damit er das Gewicht eines neuen Raums darüber trug.
significance: >-
  Die Wandbilder zeigen Maya-Götter in einer Manier, die den Bilderhandschriften der Mixteken aus
  Oaxaca weit im Westen nahesteht. Die Forschung spricht vom Mixteca-Puebla-Stil. Dass er hier
  vorkommt, zeigt: Tulums Maler kannten die Kunst ferner Teile Mexikos.
facts:
  - Eine Stele vor dem Tempel trägt ein Datum, das als 1263 gelesen wurde.
  - Ix Chel hatte ein berühmtes Heiligtum auf der nahen Insel Cozumel.
  - Nur bei diesem Gebäude sah Stephens einen Raum direkt über einem anderen.
  - In der Archäologie heißt der Tempel Struktur 16.
captions:
  frescoes-temple-today.webp: Der zweistöckige Tempel der Fresken hat unten eine Säulenreihe und an den Ecken Stuckmasken.
  frescoes-temple-detail.webp: Künstlerische Darstellung des Wandbilds in Türkis auf dunklem Grund, mit einer Göttin, die zwei kleine Regengötter trägt.
  frescoes-temple-reconstruction.webp: Künstlerische Darstellung des Tempels der Fresken um 1450, verputzt und bemalt.
