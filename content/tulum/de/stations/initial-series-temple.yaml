title: Tempel der Initialserie
narration: |
  Hier steht ein kleines Gebäude mit einem großen Rätsel.
  Suchen Sie gleich südlich des Castillo den Tempel mit nur einem Raum.
  In seiner Nähe fanden Stephens und Catherwood die Bruchstücke einer gemeißelten Steinplatte, einer sogenannten Stele.
  Sie zeigt einen Fürsten in vollem Ornat, umrahmt von Hieroglyphen, und in den Hieroglyphen steckt ein Datum.

  Mit dem Datum nahmen es die Maya genau.
  Sie zählten jeden einzelnen Tag seit der Erschaffung der heutigen Welt vor mehr als fünftausend Jahren.
  Die Tage bündelten sie zu je zwanzig, dann zu Jahren, dann zu je zwanzig Jahren, und immer so weiter.
  Wir nennen das die Lange Zählung, und wenn sie eine Inschrift eröffnet, eine Initialserie.
  Ein Punkt stand für eins, ein Balken für fünf.
  Es gab sogar ein Zeichen für die Null.

  Rechnet man die Zählung auf diesem Stein nach, kommt man auf das Jahr 564.
  Und das ist das Rätsel, denn damit ist er über sechshundert Jahre älter als die Gebäude ringsum.
  Gab es hier eine frühere Stadt, die fast spurlos verschwunden ist?
  Oder hat jemand den Stein aus einer anderen Stadt hergeschleppt, vielleicht aus Cobá, weit durch den Wald?
  Dann war er schon bei seiner Ankunft eine Antiquität, und jemandem eine Menge Schweiß wert.
  Inzwischen ist er noch weiter gereist, denn 1924 kaufte ihn das Britische Museum in London.

  Mehr Rechenkunst gibt es den Weg hinauf, an der nächsten Station: die Klippe und der Himmel der Maya.
background: >-
  Der Tempel ist nach Stele 1 benannt, die das älteste aus Tulum bekannte Datum trägt. Es wird
  manchmal als Gründungsjahr der Stadt genannt, doch ein Stein, der womöglich versetzt wurde, kann
  das nicht beweisen. Bevor die Stele nach London kam, gehörte sie dem Archäologen Thomas Gann.
architecture: >-
  Der Tempel ist ein einzelner kleiner Raum an der Südseite des Castillo-Bezirks. Die Stele ist
  eine etwa 1,8 Meter hohe Kalksteinplatte mit Flachrelief. Wasser hat ihre Oberfläche abgetragen,
  und Teile ihres Fußes fehlen.
significance: >-
  Mit Daten der Langen Zählung können Historiker Ereignisse der Maya-Geschichte auf den Tag genau
  bestimmen. Schon vor Ankunft der Spanier war das System außer Gebrauch gekommen und einer
  kürzeren Zählung gewichen. Daneben liefen ein Ritualkalender von 260 Tagen und ein Jahr von 365
  Tagen, die alle 52 Jahre wieder zusammenfielen.
facts:
  - Nach der üblichen Umrechnung beginnt die Lange Zählung am 11. August 3114 v. Chr.
  - Die Einheiten der Langen Zählung umfassen 1, 20, 360, 7.200 und 144.000 Tage.
  - Der Fürst auf der Stele trägt den Kopfschmuck des Gottes K’awiil und den Rock des Maisgottes.
  - In der Archäologie heißt der Tempel Struktur 9.
captions:
  initial-series-temple-today.webp: Der kleine Tempel der Initialserie hat nur einen Raum und steht auf einer niedrigen Plattform.
  initial-series-temple-detail.webp: 'Künstlerische Darstellung der Stele 1: ein stehender Fürst, umrahmt von Glyphenspalten und Zahlen aus Balken und Punkten.'
