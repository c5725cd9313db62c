title: Das Südtor
narration: |
  Suchen Sie den schmalen Durchgang in der Mauer, aber bevor Sie hindurchgehen, blicken Sie zurück über die Stadt.
  Ende des sechzehnten Jahrhunderts, nach der spanischen Invasion und den Krankheiten, die mit ihr kamen, standen diese Häuser leer.
  Besucher fragen oft, wo die Maya geblieben sind.

  1847, fünf Jahre nach der Abreise von Stephens, erhoben sich die Maya von Yucatán, um für ihr Land und ihre Freiheit zu kämpfen.
  Man nennt das den Kastenkrieg, und in diesen Wäldern dauerte er über fünfzig Jahre.
  Ihre Befehle erhielten die Aufständischen von heiligen Kreuzen, die, so hieß es, sprechen konnten.
  In Tulum deutete eine Frau die Stimme der Kreuze: María Uicab, Priesterin und Anführerin, genannt die Königin von Tulum.
  Ein Autor jenes Jahrhunderts berichtet, dass Dorfbewohner noch regelmäßig zum Castillo kamen.
  Dort, im Tempel ihrer Ahnen, entzündeten sie Wachskerzen und verbrannten Kopal.

  Die Antwort lautet also: Die Maya sind hier.
  Etwa eine Dreiviertelmillion Menschen in Mexiko spricht die Maya-Sprache dieser Halbinsel, und weitere Millionen sprechen verwandte Sprachen.
  Vielleicht hören Sie sie heute noch, im Bus oder auf dem Markt.
  Der alltägliche Gruß lautet „Bix a beel“, und das heißt: Wie ist dein Weg?

  Unserer endet an diesem Tor.
  Ziehen Sie beim Durchgehen den Kopf ein, wie es die Menschen seit Jahrhunderten tun.
  Danke, dass Sie mich begleitet haben.
  Auf Wiedersehen, und möge Ihr Weg ein guter sein.
background: >-
  Der Kastenkrieg dauerte von 1847 bis 1901. Die Truppen der Maya hätten beinahe die ganze
  Halbinsel eingenommen, ehe sie in die Wälder des Ostens zurückgedrängt wurden. Dort regierten
  sie sich selbst, geeint im Glauben an das Sprechende Kreuz, und Tulum wurde zu einem Zentrum
  dieses Glaubens.
architecture: >-
  Dies ist eines von zwei Toren in der Südmauer, nach Stephens’ Messung je etwa 1,5 Meter breit.
  Der Wall ist so dick, dass ein Tor eigentlich ein kurzer Gang ist, leicht zu bewachen und zu
  versperren. Am landseitigen Ende dieser Mauer steht der zweite Wachturm.
significance: >-
  Tulum blieb ein heiliger Ort, als längst niemand mehr darin wohnte. Heute leben rund sieben
  Millionen Maya in Mexiko und Mittelamerika, und sie sprechen etwa dreißig Sprachen. Das
  yukatekische Maya ist weit verbreitet, doch weniger Kinder lernen es als früher.
facts:
  - Mexikos Volkszählung von 2020 erfasste 774.755 Menschen, die yukatekisches Maya sprechen.
  - Die Anhänger des Sprechenden Kreuzes hießen Cruzob, nach dem spanischen Wort für Kreuz und einer Pluralendung des Maya.
  - Die Carnegie Institution veröffentlichte 1924 Samuel Lothrops Studie über die Ruinen.
  - Wenn Sie jemand mit „Bix a beel“ grüßt, antworten Sie „Ma’alob“, das heißt „gut“.
captions:
  south-gate-today.webp: Ein schmales, mit Steinen gedecktes Tor führt durch die dicke Südmauer.
  south-gate-detail.webp: 'Künstlerische Darstellung: Im neunzehnten Jahrhundert brennen im Castillo Kerzen und Kopal vor einem Holzkreuz.'
