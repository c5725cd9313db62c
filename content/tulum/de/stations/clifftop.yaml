title: Die Klippe und der Himmel der Maya
narration: |
  Halten Sie gut Abstand vom Rand und schauen Sie dorthin, wo Meer und Himmel sich treffen.
  Für einen Astronomen ohne Fernrohr ist diese klare Linie ein feines Instrument.
  Kämen Sie jeden Morgen her, sähen Sie den Sonnenaufgang bis Juni daran nach Norden wandern, und dann bis Dezember wieder nach Süden.
  Die Maya richteten viele Bauten nach dem Sonnenstand bestimmter Tage aus, und das half ihnen, Aussaat und Feste zu planen.

  Stellen Sie sich nun vor, Sie kommen eine Stunde früher, im Dunkeln.
  Tief über dem Wasser hängt ein Licht, heller als jeder Stern.
  Es ist die Venus, und die Sternkundigen der Maya kannten ihre Gewohnheiten auswendig.
  Monatelang geht sie vor der Sonne auf, dann verschwindet sie.
  Sie kehrt am Abendhimmel zurück, bleibt für Monate und verschwindet erneut, für etwa acht Tage.
  Und eines Morgens ist sie wieder da, dort draußen über dem Meer.
  Die ganze Runde dauert etwa 584 Tage.

  Dass die Maya das gemessen haben, wissen wir, denn diese Zahl steckt in einem ihrer ganz wenigen erhaltenen Bücher, dem Dresdner Kodex.
  Mit seinen Tafeln konnte ein Priester die Rückkehr des Planeten auf viele Jahre vorhersagen.
  Er hatte allen Grund, gewarnt sein zu wollen.
  Die Bilder neben den Zahlen zeigen den Morgenstern als Krieger, der Speere schleudert, und unter ihm liegen seine Opfer.
  Das Schönste am Himmel war bewaffnet.

  Kommen Sie zurück auf die Erde und nehmen Sie den Küstenweg nach Süden, zum Tempel des Meeres.
background: >-
  Der Dresdner Kodex ist ein gemaltes Maya-Buch aus Yucatán und wird oft ins dreizehnte
  Jahrhundert datiert, als Tulum heranwuchs. Fünf seiner Seiten verfolgen die Venus durch fünf
  Zyklen. Zusammen ergeben sie 2.920 Tage, genau acht Jahre zu 365 Tagen, danach wiederholt sich
  das Muster nahezu.
architecture: >-
  Der Archäologe Ivan Šprajc hat die Ausrichtung von Gebäuden im ganzen Maya-Tiefland vermessen.
  An dieser Küste fand er viele, die auf die äußersten Punkte des Mondes am Horizont weisen, oft
  zusammen mit anderen, die auf die Sonne zur Sonnenwende ausgerichtet sind. Populäre Behauptungen
  über Ausrichtungen auf die Tagundnachtgleiche hält er für unbegründet.
significance: >-
  Für die Maya waren Astronomie, Ackerbau und Religion Teile ein und desselben Wissens. Vielleicht
  hören Sie von Sonnenstrahlen, die an besonderen Tagen durch Tulums Fenster fallen. Über die
  Daten sind sich die Berichte uneins, und eine Ausrichtung allein beweist nicht, dass die Erbauer
  sie beabsichtigten.
facts:
  - Der Dresdner Kodex teilt jeden Venuszyklus in Abschnitte von 236, 90, 250 und 8 Tagen.
  - Die Verehrung des Mondes war an dieser Küste besonders wichtig.
  - Vom Castillo aus sah Stephens am Fuß der Klippe einen Fisch vorbeigleiten, den er auf 8 bis 10 Fuß schätzte, also bis zu 3 Meter.
captions:
  clifftop-today.webp: Eine Holztreppe führt von der Klippe hinab zum Strand unterhalb des Castillo.
  clifftop-detail.webp: Künstlerische Darstellung eines Sternkundigen auf der Klippe vor Tagesanbruch, über dem Meer leuchtet die Venus.
