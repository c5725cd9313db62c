title: Haus des Halach Uinic
narration: |
  Suchen Sie, mit dem Rücken zum Meer, die breite Plattform mit Säulenstümpfen und einem Palmdach.
  Das Dach ist modern und schützt einen Gott aus Stuck vor Sonne und Regen.
  Halach Uinic bedeutet „wahrer Mann“ und war der Titel eines Maya-Herrschers.
  Er sprach Recht, organisierte die Verteidigung, leitete Zeremonien und vererbte das Amt in seiner Familie.
  Ob hier je einer wohnte, lässt sich nur vermuten.
  Stattlich genug ist das Haus allemal.

  Man sollte meinen, ein so viel besuchter Ort habe keine Geheimnisse mehr.
  Doch als ein Team 2023 zwischen diesem Haus und dem Palast nebenan einen neuen Weg anlegte, stieß es auf einen Felsblock.
  Dahinter lag der Eingang einer Höhle.
  Über der Öffnung hatte jemand mit Stuck eine Meeresschnecke am Fels befestigt, und das Gehäuse war immer noch da.

  Die Kammern im Inneren waren etwa kniehoch.
  Die Archäologen arbeiteten in Hitze und Dunkelheit, und Insekten leisteten ihnen Gesellschaft.
  In der Höhle lagen mindestens acht Menschen, zumeist Erwachsene, bestattet mitten in der Stadt.
  Bei ihnen fand man Scherben, eine kleine Reibschale und Reste von Schildkröten, Barrakuda und Tigerhai.
  Diese Menschen hatten mit dem Meer gelebt, und sie nahmen das Meer mit.
  Jahrzehntelang waren Besucher vorbeigeschlendert, nur wenige Schritte entfernt.

  Gehen Sie auf das höchste Gebäude zu, bis Sie seinen kleinen Nachbarn sehen, den Tempel des Herabsteigenden Gottes.
background: >-
  Bei Ankunft der Spanier war Yucatán in viele Provinzen geteilt. Einige regierte ein Halach
  Uinic, der in den Städten örtliche Oberhäupter einsetzte, die Batabs. In anderen hatten die
  Batabs selbst die Macht. Der Name dieses Gebäudes ist modern, seine Bewohner sind unbekannt.
architecture: >-
  Das Haus steht auf einer Plattform, den Eingang bilden vier Säulen und ein Pfeiler. Der hintere
  Raum hat einen Schrein an der Rückwand und eine eigene Tür. Die Figur unter dem Palmdach ist ein
  Herabsteigender Gott, in Stuck modelliert.
significance: >-
  In Tulum wird noch immer gegraben. 2024 berichteten Archäologen von einer flaschenförmigen Grube
  in diesem Haus, der einzigen, die hier im Inneren eines Gebäudes gefunden wurde. Sie diente
  offenbar als Vorratsspeicher, bevor man sie rituell nutzte, und ist vielleicht älter als die
  Stadt, die Sie sehen.
facts:
  - Die Grube im Haus ist 2,48 Meter breit und 2,39 Meter tief.
  - Einige Tierknochen aus der Höhle waren zu Nadeln, Ahlen und Fächergriffen verarbeitet.
  - Nach der Ausgrabung wurde die Höhle zu ihrem Schutz wieder abgedeckt.
  - In der Archäologie heißt das Haus Struktur 25.
captions:
  halach-uinic-house-today.webp: Säulenstümpfe und Mauerreste stehen auf einer Steinplattform, die Mitte schützt ein modernes Palmdach.
  halach-uinic-house-detail.webp: 'Künstlerische Darstellung der 2023 entdeckten Höhle: Ein Lichtschein fällt am Felsblock vorbei auf Keramik und Meeresschnecke in einer niedrigen Kammer.'
