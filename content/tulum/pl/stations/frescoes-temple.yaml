title: Świątynia Fresków
narration: |
  Ta budowla na ciebie patrzy.
  Znajdź piętrową świątynię z czterema przysadzistymi kolumnami i przyjrzyj się przednim narożnikom, tuż nad nimi.
  Po chwili pojawia się oko, potem haczykowaty nos, wygięte w dół usta i podbródek.
  Każdy z tych narożników to twarz starego boga: może to stwórca Itzamna, a może bóg deszczu Chaac.

  Stephens i Catherwood omal nie przeoczyli tej świątyni.
  Byli już spakowani, gdy ich towarzysz, doktor Cabot, ruszył w las za parą dzikich indyków.
  Wkrótce zawołał, że znalazł kolejną budowlę.
  Drzewa rosły tak gęsto, że Stephens nie widział z El Castillo ani doktora, ani świątyni.
  Żal mu było butów, więc trzeba go było namawiać, żeby poszedł zobaczyć.
  Zostały im dwie ostatnie tortille, więc odeszli, a nazajutrz rano wrócili ją narysować.

  Za kolumnami stoi starsze, mniejsze sanktuarium, z malowidłami z około 1450 roku.
  Wejść nie można, więc wyobraź sobie turkusowe postacie na tle ciemnym jak noc.
  Węże wiją się wśród kwiatów, owoców i ofiar.
  Bogini niesie dwóch maleńkich bogów deszczu.
  Uważa się, że to Ix Chel, opiekunka księżyca, medycyny i porodów.
  Zbudowana wokół galeria od ponad pięciu stuleci chroni ją przed niepogodą.

  To samo polowanie na indyki ujawniło nasz następny przystanek, tuż obok, od strony lądu: Dom z Chultunem.
background: >-
  Żadna inna budowla w Tulum nie zachowała tylu dekoracji. Trzy nisze fasady wypełniają stiukowe
  postacie, ze Zstępującym Bogiem w środkowej, a na górnej świątyni widać czerwone odciski dłoni.
  Budowlę często nazywa się obserwatorium, ale ten przewodnik nie znalazł na to dowodów.
architecture: >-
  Świątynia jest zwrócona na zachód i mierzy około 8,2 na 5,8 metra. Z początku była jedną
  sklepioną izbą z ołtarzem. Później z trzech stron otoczono ją galerią, której część wypełniono
  następnie kamieniami, by udźwignęła nową izbę na górze.
significance: >-
  Malowidła przedstawiają bogów Majów w sposób bliski malowanym księgom Misteków z Oaxaki, daleko
  na zachodzie. Badacze nazywają to stylem Mixteca-Puebla. Jego obecność dowodzi, że malarze z
  Tulum znali sztukę odległych części Meksyku.
facts:
  - Na steli przed świątynią widnieje data, którą odczytano jako rok 1263.
  - Ix Chel miała słynne sanktuarium na pobliskiej wyspie Cozumel.
  - Tylko w tej budowli Stephens widział jedną izbę postawioną bezpośrednio nad drugą.
  - Archeolodzy znają tę świątynię jako Strukturę 16.
captions:
  frescoes-temple-today.webp: Piętrowa Świątynia Fresków ma na dole rząd kolumn, a w narożnikach stiukowe maski.
  frescoes-temple-detail.webp: Wizja artystyczna malowidła, turkusowego na ciemnym tle, z boginią niosącą dwóch małych bogów deszczu.
  frescoes-temple-reconstruction.webp: Wizja artystyczna Świątyni Fresków, otynkowanej i pomalowanej, około 1450 roku.
