title: Haus des Nordwestens
narration: |
  Sie sind in der Stadt, und als Erstes empfängt Sie ein Wohnhaus.
  Suchen Sie das niedrige Gebäude ohne Dach, nahe am Tor.
  Steinmauern und Säulen deuten auf eine Familie von einigem Rang.
  Viele Menschen wohnten selbst innerhalb der Mauer in Häusern aus Stangen und Palmstroh, auf niedrigen Plattformen.
  Die Häuser sind längst verrottet, aber ihre Plattformen sehen Sie unterwegs im Gras.

  Bauen wir eines kurz wieder auf, an einem Morgen vor sechshundert Jahren.
  Rauch dringt durch das Palmdach, von einem Feuer zwischen drei Steinen.
  Eine Frau kniet vor einer Steinplatte und mahlt Mais, den sie mit etwas gebranntem Kalk gekocht hat.
  Dieses Schaben hört man aus jedem Haus ringsum.
  Aus dem Teig werden Tamales oder Tortillas, dazu gibt es Bohnen, Kürbis und Chili.

  Mais war so wichtig, dass die Maya im Hochland von Guatemala in ihrem Buch Popol Vuh diese Geschichte erzählten.
  Die Götter wünschten sich Wesen, die zu ihnen sprechen und sie ehren konnten.
  Sie formten Menschen aus Lehm, doch die fielen auseinander.
  Sie versuchten es mit Holz, aber die Holzmenschen vergaßen ihre Schöpfer, und sogar die eigenen Kochtöpfe erhoben sich gegen sie.
  Wer überlebte, floh auf die Bäume und wurde zum Affen.
  Zuletzt nahmen die Götter Maisteig, und diese Menschen sind wir.

  Jede Küche braucht Wasser, nehmen Sie also den Weg Richtung Meer, zum Haus des Cenote.
background: >-
  Das Haus ist nur nach seiner Lage im Mauerring benannt, und niemand weiß, wer darin wohnte. Der
  Platz innerhalb der Mauer war Leuten von Rang vorbehalten. Selbst die schlichten Plattformen
  ringsum trugen die Häuser von Familien, die wichtig genug waren, um nahe bei den Tempeln zu
  leben.
architecture: >-
  Der Bau ähnelt dem Haus des Chultún, das später auf dem Rundgang folgt und einen erhöhten Sockel
  sowie einen durch Säulen geteilten Eingang hat. Manche Hausplattformen wirken schief. Das
  Gelände innerhalb der Mauer senkt sich wie eine flache Schale, und viele von ihnen wurden an
  deren Hängen gebaut.
significance: >-
  Ein Maya-Haus war auch ein kleines Abbild des Universums. Inschriften erzählen, wie die Götter
  zu Beginn der heutigen Welt drei Steine setzten, die oft als Herd gedeutet werden. Auch zwischen
  den Sternen des Orion sieht die Überlieferung der Maya drei Herdsteine, mit dem Nebel in ihrer
  Mitte als Feuer.
facts:
  - Das Kochen von Mais mit Kalk, Nixtamalisation genannt, löst die Schalen und macht das Korn nahrhafter.
  - Die Reibplatte heißt Metate, der Handstein dazu Mano.
  - Tortillas kamen womöglich erst spät zu den Maya, aus anderen Teilen Mexikos.
  - In der Archäologie heißt das Haus Struktur 34.
captions:
  northwest-house-today.webp: Gleich hinter dem Nordwesttor steht ein niedriges Steinhaus ohne Dach, mit zwei Säulen.
  northwest-house-detail.webp: Künstlerische Darstellung eines Maya-Haushalts mit Häusern aus Stangen und Palmstroh auf niedrigen Plattformen, Mais, Herd und Mahlstein.
