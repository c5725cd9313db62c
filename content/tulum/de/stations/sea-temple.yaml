title: Tempel des Meeres
narration: |
  Nach dem Castillo läuft man an diesem Tempel leicht vorbei.
  Suchen Sie im Gebüsch nahe der Klippe einen schlichten Steinbau mit einer einzigen Tür.
  Er ist keine fünf Meter lang.
  Und doch gab ein kleines Gebäude an dieser Stelle, sehr wahrscheinlich dieses, Stephens die Antwort auf eine Frage.

  In anderen Räumen in Tulum hatte er oben in den Wänden Löcher gesehen, und auf dem Boden eine Schicht Schutt.
  Er vermutete flache Dächer, aber alle waren eingestürzt.
  Dann duckte er sich hier durch eine Tür, blickte hoch und fand eines, das noch hielt.
  Vier Holzbalken liefen von Wand zu Wand.
  Quer darüber lagen dünnere Stangen, dicht an dicht, und obenauf eine dicke Kruste aus Mörtel und Kieseln.
  Irgendwie hatte dieses Holz die Feuchtigkeit, die Insekten und die Stürme überdauert.

  Noch zwei Dinge fielen ihm auf.
  Zu beiden Seiten des Eingangs waren Gehäuse großer Meeresschnecken in die Wand eingelassen, als Halterung für die Tür, wie er meinte.
  Und an der Rückwand stand ein Altar, darauf ein grober, dreieckiger Stein.
  Die Stadt war seit rund zweihundertfünfzig Jahren verlassen, und Wald bedeckte ihre Straßen.
  Doch dieser Stein sah aus, als sei er vor nicht allzu langer Zeit benutzt worden.
  Stephens machte sich eine Notiz und wandte sich anderen Dingen zu.
  Offenbar kannte noch jemand den Weg hierher.

  Behalten Sie das im Kopf und folgen Sie der Mauer landeinwärts, denn dort liegt unsere letzte Station: das Südtor.
background: >-
  Der Name Tempel des Meeres ist modern. Stephens beschrieb ein namenloses Gebäude am Rand der
  Klippe, zur Südostecke der Mauer hin, und trug es wegen seines Holzdachs in seinen Plan ein. Die
  Lage passt zu diesem Tempel, sicher ist die Zuordnung jedoch nicht.
architecture: >-
  Der Raum, den Stephens vermaß, war etwa 4,6 mal 3 Meter groß und innen gut 2 Meter hoch. Die
  Hauptbalken waren etwa 15 Zentimeter dick, die Querstangen halb so stark. Der Mörtel war nass
  aufgetragen worden und zu einer einzigen festen Platte erstarrt.
significance: >-
  Die Baukunst der Maya ist vor allem für ihr Steingewölbe bekannt, auch weil Holzdächer so selten
  erhalten bleiben. Dieses hier erklärt, warum Tulums Paläste heute zum Himmel offen stehen,
  während die gewölbten Tempel noch gedeckt sind. Wenn die Balken verfaulten, kam das ganze Dach
  herunter.
facts:
  - In der Vorstellung der Maya kamen die Regenwolken aus dem Meer im Osten.
  - Das Gehäuse der Meeresschnecke stand für Meer, Atem und Wind und wurde als Trompete geblasen.
  - In der Archäologie heißt der Tempel Struktur 54.
captions:
  sea-temple-today.webp: Der Tempel des Meeres, ein kleiner, schlichter Steinbau, steht im Gestrüpp auf der Klippe.
  sea-temple-detail.webp: Künstlerische Darstellung des überwucherten Eingangs, wie Stephens ihn vorfand, mit großen Meeresschnecken daneben und einem Altar im Inneren.
