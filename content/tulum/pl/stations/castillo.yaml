title: El Castillo
narration: |
  Stań twarzą do morza i powiedź wzrokiem w górę wielkich schodów.
  To El Castillo, czyli zamek, choć budowla na szczycie jest świątynią.
  Dwie kolumny w jej wejściu wyglądają stąd zwyczajnie, ale to węże.
  W niszy nad nimi są resztki kolejnego nurkującego boga.
  Teraz spójrz na niższe skrzydła po bokach.
  To dwa końce starszej budowli, której środek kryje się pod nowszą.

  Stephens i Catherwood zastali te schody porośnięte drzewami.
  Załoga ich łodzi wycięła ścieżkę na szczyt, a podróżnicy rozwiesili w świątyni hamaki i się wprowadzili.
  Żałowali, że drzwi wychodzą na ląd, a nie na piękny widok.
  W nocy od morza nadciągnęła burza i uznali, że budowniczowie wiedzieli, co robią.
  Komary potrzebowały trzech nocy, żeby ich wykurzyć.

  Od morza ściana świątyni jest ślepa, nie licząc dwóch małych otworów, które mają własną historię.
  Niedaleko brzegu leży rafa koralowa, która po ciemku mogłaby rozpruć czółno.
  Załóżmy, że rozpalasz w świątyni ogień.
  Ściana jest tak gruba, że wioślarz widziałby oba światła tylko dokładnie na wprost, a ta linia mogłaby go przeprowadzić przez lukę w rafie.
  W latach 80. XX wieku badacze pożyczyli dłubankę, żeby to sprawdzić.
  Wciąż nie dowiedziono, że Majowie mieli latarnię morską.
  Dla Stephensa te otwory po prostu wpuszczały bryzę.

  Teraz odwróć się ku lądowi, gdzie czeka Świątynia Fresków.
background: >-
  El Castillo góruje nad wewnętrznym okręgiem złożonym z dwunastu budowli i oddzielonym od miasta
  niskim murem. Na jego dziedzińcu odbywały się publiczne obrzędy i tańce. Jeśli hiszpańscy
  żeglarze w 1518 roku rzeczywiście widzieli Tulum, zapewne właśnie tę budowlę opisali jako wysoką
  wieżę.
architecture: >-
  Budowla rosła etapami, aż osiągnęła około 30 metrów szerokości i 12 metrów wysokości, z czego
  7,5 metra przypada na platformę. Świątynia ma dwie sklepione izby z ławami wzdłuż ścian oraz
  stiukowe maski w narożnikach fryzu. U stóp schodów stoją po bokach dwie małe kapliczki.
significance: >-
  To najwyższa budowla w Tulum, a jej twórcy wykorzystali klif, by była jeszcze wyższa. Panuje i
  nad miastem, i nad wodą, a widać ją daleko z morza. Z ogniem czy bez, musiała być punktem
  orientacyjnym dla czółen.
facts:
  - Schody mają około 9 metrów szerokości, a Stephens naliczył 24 stopnie.
  - Na ścianach wewnątrz świątyni Stephens znalazł czerwone odciski dłoni.
  - Catherwood rysował El Castillo z jedną ręką schowaną w kieszeni przed komarami i z nogawkami związanymi dla ochrony przed mrówkami.
  - Hipotezę o latarni morskiej wysunął Michael Creamer.
captions:
  castillo-today.webp: Od strony lądu szerokie, strome schody prowadzą na El Castillo, do świątyni z trzema otworami wejściowymi.
  castillo-detail.webp: 'Wizja artystyczna nieudowodnionej hipotezy o latarni morskiej: o zmierzchu w ścianie El Castillo od strony morza świecą dwa maleńkie otwory.'
  castillo-reconstruction.webp: Wizja artystyczna El Castillo, otynkowanego i pomalowanego, około 1450 roku.
