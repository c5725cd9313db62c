title: Willkommen in der Stadt der Morgenröte
narration: |
  Im Jahr 1518 segelten spanische Schiffe diese Küste hinab.
  Gegen Sonnenuntergang passierten sie eine Stadt, so groß, schrieb ein Mitreisender, dass Sevilla weder größer noch schöner gewirkt hätte.
  Sie hatte einen sehr hohen Turm.
  Am Ufer hob und senkte eine Menschenmenge zwei Banner, um die Fremden heranzuwinken.
  Die Schiffe segelten weiter.

  Jene Stadt war wohl diese hier, und Sie dürfen heute hinein.
  Willkommen in Tulum.
  Suchen Sie zwischen den Bäumen am Weg einen langen Wall aus grauem Stein.
  Das ist die Stadtmauer, und genau das bedeutet Tulum: Mauer.
  Die Menschen dahinter nannten ihre Heimat offenbar Zama, Morgenröte, denn sie blickt zum Sonnenaufgang.
  Es waren Maya, und das meiste, was Sie sehen werden, bauten sie zwischen 1200 und 1450.
  Viele Maya-Städte in den Wäldern des Südens standen da schon seit Jahrhunderten leer, doch an dieser Küste blühte der Handel.

  Unser Rundgang hat sechzehn Stationen auf gut einem Kilometer.
  Jede Geschichte beginnt von selbst, wenn Sie ankommen, Ihr Handy kann also in der Tasche bleiben.
  Sobald Sie meine Stimme hören, bleiben Sie im Schatten stehen und hören Sie zu Ende, bevor Sie weitergehen.
  Ich halte Sie keine zwei Minuten auf und sage Ihnen dann den Weg.
  Bitte bleiben Sie hinter den Seilen und überlassen Sie das Klettern den Leguanen.
  Folgen Sie nun dem Weg außerhalb der Stadt nach Norden, zur nächsten Station: Stadtmauer und Wachturm.
background: >-
  Tulum gehört in die Späte Postklassik, die letzte Epoche der Maya-Geschichte vor der spanischen
  Invasion. Maya-Bauern lebten damals schon seit weit über zweitausend Jahren in Dörfern. Die
  Stadt überdauerte die ersten spanischen Seefahrten um einige Jahrzehnte und war im späten
  sechzehnten Jahrhundert verlassen.
architecture: >-
  Die Bauten folgen dem Ostküstenstil der Halbinsel Yucatán. Achten Sie auf niedrige Plattformen,
  schmale Türen, nach außen geneigte Wände und zwei Gesimsbänder unter dem Dach. Breitere Eingänge
  sind durch Säulen geteilt. Viel von dem rohen Stein, den Sie sehen, lag einst unter Putz und
  Farbe verborgen.
significance: >-
  Oft heißt es, die Maya-Kultur sei um 900 untergegangen, als viele Städte im Süden aufgegeben
  wurden. Der größte Teil Tulums entstand mindestens drei Jahrhunderte später. Seine Tempel,
  Wandbilder und Importwaren zeigen, wie die Maya lebten, als die ersten Europäer sie zu Gesicht
  bekamen.
facts:
  - Die Stadt liegt auf einer etwa 12 Meter hohen Kalksteinklippe.
  - Juan de Grijalva leitete die Fahrt von 1518, und Juan Díaz schrieb den Bericht darüber.
  - Das Land um die Ruinen ist seit 1981 Nationalpark.
  - 'Sacbé, der Name dieses Audioguides, bedeutet „weißer Weg“: eine erhöhte, befestigte Dammstraße der Maya.'
captions:
  welcome-today.webp: Vor der Westmauer verläuft ein weißer Weg im Schatten der Bäume, auf den Steinen ruht ein Leguan.
  welcome-detail.webp: Künstlerische Darstellung der bemalten Stadt auf ihrer Klippe im Morgenrot, vor der Küste ein spanisches Schiff von 1518.
