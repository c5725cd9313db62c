title: Świątynia Zstępującego Boga
narration: |
  Spójrz ponad murkiem na najwyższą budowlę i znajdź małą świątynię obok, od strony zatoczki.
  Ma jedno wejście i wąskie schody.
  Jeśli wydaje ci się krzywa, z twoim wzrokiem wszystko w porządku.
  Ściany są pochylone, drzwi też, i wygląda na to, że tak ją zbudowano.

  Tuż nad drzwiami jest nisza, a w niej postać.
  Stąd trudno ją dojrzeć, więc ci ją opiszę.
  W telefonie masz też ilustrację, którą możesz obejrzeć później.
  U góry, gdzie powinna być głowa, są dwie rozłożone nogi.
  Twarz jest na dole, w ozdobnym nakryciu głowy, a dłonie coś trzymają.
  Ten bóg nurkuje z nieba głową w dół i od stuleci lada chwila ma wylądować.

  Widnieje na co najmniej sześciu budowlach Tulum, więc tutejsi ludzie na pewno znali jego imię.
  My już go nie znamy.
  Niektórzy badacze widzą w nim boga pszczół, który siada na kwiecie.
  Inni planetę Wenus, zachodzące słońce albo padający deszcz.
  Według jeszcze innej teorii to młody bóg kukurydzy, któremu z głowy wyrastają liście.
  Prawdziwa może być niejedna, bo Majowie nazywali Wenus także gwiazdą osą.
  Miód, światło, deszcz czy kukurydza: cokolwiek wybierzesz, zdaje się znosić z nieba coś, czego ludzie potrzebowali.
  Zerkaj nad drzwi, bo jeszcze go zobaczysz.

  Kilka kroków dalej stoi przy ścieżce Dom Kolumn.
background: >-
  Stephens rozpoznał odwróconą postać, bo widział już taką w Sayil, po drugiej stronie półwyspu.
  Malowidła pokrywały niegdyś tę świątynię od środka i z zewnątrz, a on zastał je niemal zatarte.
  Konserwatorzy dbają o to, co zostało, a wnętrze jest zamknięte dla zwiedzających.
architecture: >-
  Budowniczowie zasypali starszą świątynię i wykorzystali ją jako podstawę. Sklepiona izba na
  górze mierzy zaledwie 3,7 na 2,1 metra i ma po ławie na każdym końcu. Jej bardzo niskie drzwi
  wychodzą na zachód, a okienko we wschodniej ścianie patrzy na morze.
significance: >-
  Historyk sztuki Arthur Miller odczytał malowidła pod wschodnim oknem jako sceny narodzin i
  odnowy i powiązał świątynię z Wenus jako Gwiazdą Poranną. Pasowałoby to do miasta, które wzięło
  nazwę od świtu. To jednak tylko jedna z kilku interpretacji.
facts:
  - Majański bóg pszczół, którego dopatrywano się w tej postaci, to Ah Muzen Cab.
  - Hipotezę o bogu kukurydzy wysunął Karl Taube w 1992 roku.
  - Konserwatorzy zabezpieczyli dach przed wodą tradycyjną metodą, mydłem i ałunem.
  - Świątynia, czyli Struktura 5, stoi około 12 metrów na północ od El Castillo.
captions:
  descending-god-temple-today.webp: Mała, pochylona Świątynia Zstępującego Boga stoi na wysokiej podstawie z wąskimi schodami.
  descending-god-temple-detail.webp: Wizja artystyczna stiukowej postaci, która nurkuje w niszy głową w dół, z rozłożonymi u góry nogami.
  descending-god-temple-reconstruction.webp: Wizja artystyczna Świątyni Zstępującego Boga, otynkowanej i pomalowanej, około 1450 roku.
