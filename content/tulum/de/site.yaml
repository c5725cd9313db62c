name: Tulum
region: Quintana Roo, Mexiko
tagline: Die ummauerte Stadt über der Karibik
description: >-
  Tulum war eine Handelsstadt der Maya, auf drei Seiten von einer Mauer geschützt und auf der
  vierten von der Steilküste. Das meiste entstand zwischen 1200 und 1450, und als die ersten
  spanischen Schiffe vorbeisegelten, lebten hier noch Menschen. Der Rundgang führt durch ein Tor
  in der Mauer zu einem Landeplatz für Kanus, einem Gott im Kopfsprung und einem bemalten Tempel,
  auf den Forschungsreisende bei der Truthahnjagd stießen.
visitTips:
  - Planen Sie etwa zwei Stunden ein. Schatten ist rar, kommen Sie also früh und tragen Sie einen Hut.
  - Bringen Sie Wasser in einer wiederverwendbaren Flasche mit. Im umliegenden Park ist Einwegplastik verboten.
  - Nehmen Sie Kopfhörer mit und tragen Sie Schuhe, die für unebene Stufen taugen.
  - Bleiben Sie hinter den Absperrseilen und halten Sie Abstand zum Klippenrand. Die Gebäude dürfen weder bestiegen noch betreten werden.
landmarks:
  entrance: Eingang
  watchtower: Wachturm
  northwest-house: Nordwesthaus
  cenote-house: Cenote-Haus
  shrines: Schreine
  wind-temple: Windtempel
  cove: Bucht
  halach-uinic-house: Halach Uinic
  descending-god-temple: Herabsteigender Gott
  columns-house: Säulen
  castillo: El Castillo
  frescoes-temple: Fresken
  chultun-house: Chultún-Haus
  funerary-platform: Grabplattform
  initial-series-temple: Initialserie
  beach-stairs: Strandtreppe
  sea-temple: Meerestempel
  exit: Ausgang
imageCredit: Illustration
credits:
  - Die Geschichten und Texte hat ein KI-Modell nach den aufgeführten Quellen geschrieben und übersetzt.
  - Die Geschichten werden von synthetischen Stimmen gesprochen.
  - Die Bilder sind Illustrationen, gezeichnet von einem KI-Modell.
  - Die Lage von Stationen, Gebäuden und Wegen ist geschätzt und wurde nicht vor Ort überprüft.
  - Dieser Audioguide wurde noch nicht von archäologischen Fachleuten geprüft.
