title: Haus des Cenote
narration: |
  Denken Sie an Ihre Fahrt nach Tulum zurück: Haben Sie einen Fluss überquert?
  Mit ziemlicher Sicherheit nicht.
  Regen fällt hier reichlich, aber der Boden ist aus Kalkstein und saugt wie ein Schwamm.
  Die Flüsse fließen darunter, im Dunkeln, durch überflutete Höhlen bis ins Meer.

  Suchen Sie nun das Steinhaus nahe der Nordmauer und betrachten Sie den Fels darunter.
  Die dunkle Öffnung ist ein Cenote.
  Hier ist die Decke einer Höhle eingestürzt, und so kommt man ans Wasser.
  Das Wort ist das, was spanische Ohren aus dem Maya-Namen für einen solchen Brunnen machten.
  Auf der Halbinsel gibt es Tausende davon, und die Maya siedelten an ihnen wie andere Völker an Flussufern.

  Dieser hier lag innerhalb der Mauer, bei einer Belagerung gewiss eine Beruhigung.
  Als Stephens kam, sah er noch Reste von Stufen, die hinabführten.
  Stellen Sie sich vor, Sie steigen mit leerem Krug aus dem grellen Licht hinunter ins Kühle, und mit vollem Krug wieder hinauf.
  Stephens fand das Wasser leicht salzig, und seine Leute tranken lieber aus einer Felsmulde in der Nähe.

  Für die Maya führten diese Stufen noch an einen anderen Ort.
  Ein Cenote war ein Tor zur Unterwelt, wo die Toten ihren Göttern und Ahnen begegneten.
  Das tägliche Wasserholen war also ein Gang an den Rand einer anderen Welt.

  Vom Wasser geht es nun zur Luft.
  Folgen Sie dem Bogen des Weges zum Tempel des Windgottes.
background: >-
  Die Halbinsel Yucatán ist ein alter Meeresboden, der großenteils aus Korallenkalk und anderem
  Meereskalk besteht. Als der Meeresspiegel sank, drang Regenwasser in die Risse und wusch Höhlen
  aus. Manche Cenoten enthalten Süß- und Salzwasser, die an einer Grenzschicht aufeinandertreffen,
  der Halokline.
architecture: >-
  Das Haus misst etwa 11 mal 10 Meter und steht nahe dem Nordosttor, der Cenote liegt an einer
  seiner Ecken. Es ist in zwei Haupträume und zwei kleinere Kammern geteilt. Ihre Decken waren
  schon eingestürzt, als Stephens den Bau 1842 beschrieb.
significance: >-
  Eine Wasserquelle innerhalb der Mauer dürfte für eine auf Verteidigung angelegte Stadt wertvoll
  gewesen sein. Cenoten waren zudem Orte für Zeremonien. Ein gemauertes Haus direkt daneben lässt
  vermuten, dass der Zugang wichtig war, auch wenn niemand weiß, wer über ihn bestimmte.
facts:
  - Das Maya-Wort hinter „Cenote“ wird ts’onot oder dzonot geschrieben.
  - Manchmal erweiterten die Maya Höhleneingänge, um leichter ans Wasser zu kommen.
  - 'Chichén Itzá ist nach einem Cenote benannt: „am Mund des Brunnens der Itzá“.'
  - In der Archäologie heißt das Haus Struktur 35.
captions:
  cenote-house-today.webp: Ein teils verfallenes Steinhaus steht auf einem Kalksteinvorsprung über dem dunklen Eingang einer Höhle.
  cenote-house-detail.webp: 'Künstlerische Darstellung im Schnitt: das Haus, der Kalkstein darunter und Stufen, die zum Wasser hinabführen.'
