title: Die Bucht
narration: |
  Schauen Sie hinab, wo der Fels sich öffnet und eine Sandzunge vom Meer hereinreicht.
  An dieser Steilküste ist das die Stelle, an der ein Boot leicht landen kann.
  Gut möglich, dass hier der Hafen von Tulum lag und dass es die Stadt überhaupt nur deshalb gibt.

  Wir wissen, wie die Boote aussahen, weil ein Dreizehnjähriger eines sah und es später beschrieb.
  Er hieß Fernando, und sein Vater war Christoph Kolumbus.
  1502 begegneten sie vor der Küste von Honduras einem Handelskanu, das sehr wahrscheinlich den Maya gehörte.
  Es war lang wie eine Galeere, über zwei Meter breit und aus einem einzigen Baum gehauen.
  Fünfundzwanzig Männer paddelten.
  In der Mitte saßen Frauen und Kinder unter einem Dach aus Palmblättern, ringsum türmte sich die Ladung.

  Die Spanier kaperten das Kanu und durchsuchten die Waren, und niemand an Bord wehrte sich.
  Dann fielen ein paar kleine braune Bohnen zu Boden, und die Händler vergaßen ihre Angst.
  Sie stürzten sich darauf, so Fernando, als wären ihnen die eigenen Augen herausgefallen.
  Die Bohnen waren Kakao, die Samen, denen wir die Schokolade verdanken.
  Hier kannte jeder ihren Wert.

  Stellen Sie sich nun vor, so ein Kanu gleitet auf diesen Sand.
  Laden Sie den Kakao aus, die Baumwolle, die Kupferglöckchen, die Jade und das schwarze Vulkanglas aus den Bergen Guatemalas.
  Irgendjemand ist mit alldem reich geworden.
  Einen guten Kandidaten finden Sie landeinwärts, im Haus des Halach Uinic.
background: >-
  Die Bucht ist unter ihrem spanischen Namen La Caleta bekannt. Neben Kaufleuten stachen von hier
  vielleicht auch Fischer in See. Tulum hatte Verbindungen zu Land und zu Wasser, und zu den
  Funden aus der Stadt gehören Feuerstein und Keramik aus Yucatán ebenso wie Jade und Obsidian aus
  Guatemala.
architecture: >-
  Der Landeplatz ist natürlich entstanden: eine sandige Lücke in der Kalksteinklippe. Zu beiden
  Seiten stehen dicht daneben die heiligen Bauten der Stadt, der Tempel des Windgottes auf der
  nördlichen Landspitze und der Bezirk des Castillo im Süden. Wer hier an Land ging, war bereits
  innerhalb der Mauer.
significance: >-
  Die Maya hatten keine Lasttiere, über Land reisten Waren also auf dem Rücken von Menschen. Ein
  großes Kanu trug weit mehr. Der Seehandel verband die Städte dieser Küste mit Honduras und dem
  Golf von Mexiko, und mit der Fracht konnten auch Kunststile und Kulte reisen.
facts:
  - Die Bucht wurde zum Schutz nistender Meeresschildkröten für Besucher gesperrt.
  - Kolumbus begegnete dem Kanu auf seiner vierten und letzten Reise bei der Insel Guanaja.
  - Fernando verglich das Sonnendach des Kanus mit dem einer venezianischen Gondel.
captions:
  cove-today.webp: Schildkrötenspuren ziehen sich über den hellen Sand einer kleinen Bucht zwischen Kalksteinklippen.
  cove-detail.webp: Künstlerische Darstellung von Paddlern, die ein beladenes Handelskanu in die Bucht steuern.
