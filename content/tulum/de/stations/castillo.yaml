title: El Castillo
narration: |
  Wenden Sie sich zum Meer und lassen Sie den Blick die große Treppe hinaufwandern.
  Das ist El Castillo, die Burg, auch wenn ganz oben ein Tempel steht.
  Die zwei Säulen im Eingang wirken von hier schlicht, doch es sind Schlangen.
  Die Nische darüber birgt Reste eines weiteren Gottes im Kopfsprung.
  Betrachten Sie nun die niedrigeren Seitenflügel.
  Es sind die Enden eines älteren Baus, dessen Mitte unter dem neueren begraben liegt.

  Stephens und Catherwood fanden die Stufen voller Bäume.
  Ihre Bootsleute schlugen einen Pfad hinauf, und die Reisenden spannten im Tempel ihre Hängematten auf und zogen ein.
  Sie bedauerten, dass die Türen zum Land wiesen, weg von der Aussicht.
  In der Nacht kam ein Sturm vom Meer, und sie gaben den Erbauern recht.
  Die Mücken brauchten drei Nächte, um die beiden zu vertreiben.

  Zum Meer hin ist die Tempelwand geschlossen, bis auf zwei kleine Öffnungen mit einer eigenen Geschichte.
  Vor der Küste liegt ein Korallenriff, das im Dunkeln ein Kanu aufschlitzen könnte.
  Angenommen, Sie machen im Tempel Feuer.
  Die Wand ist so dick, dass ein Paddler beide Lichter nur sähe, wenn er genau vor ihnen läge, und diese Linie könnte ihn durch eine Lücke im Riff führen.
  In den 1980er Jahren liehen sich Forscher einen Einbaum, um es auszuprobieren.
  Ob die Maya einen Leuchtturm hatten, ist unbewiesen.
  Für Stephens ließen die Löcher einfach die Brise herein.

  Wenden Sie sich nun landeinwärts, zum Tempel der Fresken.
background: >-
  Das Castillo beherrscht einen inneren Bezirk aus zwölf Bauten, den eine niedrige Mauer von der
  Stadt trennt. Sein Hof war ein Ort für öffentliche Zeremonien und Tänze. Falls die spanischen
  Seefahrer von 1518 wirklich Tulum sahen, war dies wohl der hohe Turm, von dem sie berichteten.
architecture: >-
  Der Bau wuchs in Etappen auf etwa 30 Meter Breite und 12 Meter Höhe, wovon 7,5 Meter auf die
  Plattform entfallen. Der Tempel hat zwei gewölbte, von Bänken gesäumte Räume und Stuckmasken an
  den Ecken seines Frieses. Zwei kleine Schreine flankieren den Fuß der Treppe.
significance: >-
  Dies ist das höchste Gebäude in Tulum, und seine Erbauer nutzten die Klippe, um es noch höher zu
  machen. Es überragt Stadt und Wasser und ist von weit draußen auf dem Meer zu sehen. Ob mit oder
  ohne Feuer, für Kanus dürfte es eine Landmarke gewesen sein.
facts:
  - Die Treppe ist etwa 9 Meter breit, Stephens zählte 24 Stufen.
  - An den Innenwänden des Tempels fand Stephens rote Handabdrücke.
  - Catherwood zeichnete das Castillo mit einer Hand in der Tasche, zum Schutz vor Mücken, und mit zugebundenen Hosenbeinen gegen die Ameisen.
  - Die Leuchtturm-These stammt von Michael Creamer.
captions:
  castillo-today.webp: Von der Landseite führt eine breite, steile Treppe auf das Castillo, zu einem Tempel mit drei Öffnungen.
  castillo-detail.webp: 'Künstlerische Darstellung der unbewiesenen Leuchtturm-These: In der Abenddämmerung leuchten zwei winzige Öffnungen in der Seeseite des Castillo.'
  castillo-reconstruction.webp: Künstlerische Darstellung des Castillo um 1450, verputzt und bemalt.
