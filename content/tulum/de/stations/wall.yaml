title: Stadtmauer und Wachturm
narration: |
  Suchen Sie die Ecke, an der die Mauer zum Meer abbiegt, und schauen Sie nach oben.
  Der kleine quadratische Bau dort gilt als Wachturm.
  Von hier läuft die Mauer fast vierhundert Meter nach Süden, zu einem zweiten, ganz gleichen Turm.
  Von beiden Türmen führt sie zur Küste.
  Das macht drei Seiten, und um die vierte kümmert sich die Klippe.
  Sehen Sie sich nun die Steine an: rau, flach und ganz ohne Mörtel geschichtet.

  1842 kam der amerikanische Schriftsteller John Lloyd Stephens hierher, mit dem englischen Zeichner Frederick Catherwood.
  Den beiden werden wir heute noch oft begegnen.
  In ganz Yucatán hatten sie von ummauerten Städten gehört, aber keine gefunden, bei der sie sicher waren.
  Dann führte sie ein junger Einheimischer durch den Wald, geradewegs hierher.
  Das Unterholz war zu dicht für ihre Messleine, also stiegen sie auf die Mauer, maßen dort oben und schlugen sich den ganzen Tag durch Dornen.

  In einem der Türme fanden sie etwas, das man in einer Wachstube kaum erwartet: einen Altar.
  Wer dort oben Wache hielt, hat dort vielleicht auch gebetet.
  Auch die Mauer hatte offenbar zwei Aufgaben.
  Sie hielt Feinde fern, und sie umgrenzte heiligen Boden, auf dem Herrscher und Priester abseits von allen anderen lebten.

  Es gab nur fünf Eingänge, alle schmal, und durch einen davon gehen Sie gleich.
  Folgen Sie dem Weg um die Ecke und durch das Tor zum Haus des Nordwestens.
background: >-
  Stephens und Catherwood begannen ihre Vermessung an der Klippe im Südosten und arbeiteten sich
  ringsum wieder bis zum Meer vor. Bäume verbargen die Stadt so vollständig, dass die beiden ihre
  Ordnung erst beim Zeichnen des Plans erkannten: ein Rechteck mit dem Castillo in der Mitte der
  Seeseite.
architecture: >-
  Die Mauer umschließt etwa 380 mal 170 Meter. Sie ist ungefähr 4 Meter hoch und 6 Meter dick,
  wobei die veröffentlichten Angaben schwanken. Zwei Tore öffnen sich nach Norden, zwei nach Süden
  und eines nach Westen. Die Türme stehen an den beiden landseitigen Ecken, ein paar Stufen über
  der Mauerkrone.
significance: >-
  Die Mauer umschloss das Zentrum einer viel größeren Siedlung. Drinnen hatten Regierung und
  Zeremonien ihren Platz, draußen wohnten die Menschen niedrigeren Ranges. Ihre Spuren ziehen sich
  über mehrere Kilometer hin, und so führt schon der Weg vor der Mauer durch einen Teil der alten
  Stadt.
facts:
  - Stephens maß für den ganzen Mauerzug 2.800 Fuß, etwa 850 Meter.
  - Der Südwestturm misst 3,7 Meter im Quadrat und hat zwei Türen.
  - 1842 wuchsen stachlige Agaven aus der Mauerkrone.
captions:
  wall-today.webp: Auf der Nordwestecke des grauen Steinwalls steht ein kleiner quadratischer Wachturm.
  wall-detail.webp: Künstlerische Darstellung Tulums von oben, mit drei Mauern, fünf Toren, zwei Türmen und dem Meer als vierter Seite.
