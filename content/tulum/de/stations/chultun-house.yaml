title: Haus des Chultún
narration: |
  Suchen Sie das lange Haus ohne Dach zwischen Ihnen und dem Tempel der Fresken.
  Als Stephens sich hineinzwängte, wuchsen Bäume aus dem Fußboden.
  Die niedrige Plattform gleich südlich davon war vermutlich ein Begräbnisplatz.
  Seinen Namen aber hat das Haus von etwas, das man leicht übersieht: einem Loch im Boden.

  Ein Chultún ist eine Zisterne der Maya, und so wird sie gemacht.
  Schlagen Sie eine etwa schulterbreite Öffnung in den Kalkstein.
  Graben Sie durch die harte Kruste in den weicheren Fels und dann in die Breite, bis Sie in einer riesigen Flasche stehen.
  Verputzen Sie die Wände, damit sie das Wasser halten.
  Klettern Sie hinaus und pflastern Sie den Boden um den Flaschenhals, mit leichtem Gefälle nach innen.
  Legen Sie einen Steindeckel auf und warten Sie auf die Regenzeit.

  In Tulum kennen Archäologen zwei, die offenbar so Wasser sammelten.
  Mit einem Cenote innerhalb der Mauer kam die Stadt mit wenigen aus.
  Doch auf der anderen Seite der Halbinsel, in den Hügeln um Uxmal, liegt das Grundwasser über sechzig Meter tief.
  Dort gruben die Maya Tausende, und ganze Städte überstanden die Trockenzeit mit gespeichertem Regen.
  Manchmal formte der Verputzer noch einen kleinen Frosch an der Wand, bevor er zum letzten Mal hinausstieg.
  Dann stieg das Wasser über den Frosch, und da saß er nun im Dunkeln.

  Gehen Sie zurück Richtung Castillo und halten Sie sich südlich, zum Tempel der Initialserie.
background: >-
  Hier wohnte vermutlich eine hochrangige Familie. Das Haus scheint eines von drei Gebäuden zu
  sein, auf die Stephens und seine Begleiter kurz vor ihrer Abreise aus Tulum stießen. Er
  vermerkte eine beschädigte Figur über dem Eingang, und das Haus ist einer von sechs Bauten der
  Stadt, an denen ein Herabsteigender Gott nachgewiesen ist.
architecture: >-
  Das Haus misst etwa 14 mal 8 Meter und steht auf einer 1,8 Meter hohen Terrasse. Eine
  Mitteltreppe führt zu einem Eingang mit zwei Säulen. Innen liegen zwei lange, parallele Räume
  und ein kleinerer. Dort sah Stephens einen Altar, auf dem nach seiner Vermutung Kopal verbrannt
  wurde.
significance: >-
  Dank gespeichertem Regen konnten die Maya leben, wo es weder Fluss noch See noch Cenote gab. Die
  Städte gruben Zisternen je nach Einwohnerzahl, wer sie zählt, erhält also einen Hinweis auf die
  Größe der Bevölkerung. Ein Chultún, der kein Wasser mehr hielt, konnte als Maisspeicher ein
  zweites Leben beginnen.
facts:
  - Das Haus steht etwa 16 Meter vom Tempel der Fresken entfernt.
  - Große Chultunes anderswo in Yucatán fassten 30.000 Liter und mehr.
  - In manche Deckel waren vier Rinnen geschnitten, durch die der Regen lief.
  - In der Archäologie heißt das Haus Struktur 20.
captions:
  chultun-house-today.webp: Das lange, dachlose Haus des Chultún steht neben einer niedrigen Grabplattform.
  chultun-house-detail.webp: 'Künstlerische Darstellung im Schnitt: Regen läuft in einen flaschenförmigen, in den Fels gehauenen Chultún.'
