title: Mur i wieża strażnicza
narration: |
  Znajdź narożnik, w którym mur skręca ku morzu, i spójrz w górę.
  Mała kwadratowa izba na szczycie to tak zwana wieża strażnicza.
  Stąd mur biegnie prawie czterysta metrów na południe, do drugiej, takiej samej wieży.
  Od każdej z nich kieruje się ku wybrzeżu.
  To daje trzy boki, a czwartym zajmuje się klif.
  Teraz przyjrzyj się kamieniom: szorstkim, płaskim i ułożonym bez żadnej zaprawy.

  W 1842 roku przybyli tu amerykański pisarz John Lloyd Stephens i angielski rysownik Frederick Catherwood.
  Będziemy ich dziś często spotykać.
  Na całym Jukatanie słyszeli o miastach otoczonych murami, ale nie znaleźli żadnego, którego byliby pewni.
  Aż młody miejscowy przewodnik poprowadził ich przez las prosto tutaj.
  Zarośla były za gęste, by rozciągnąć sznur mierniczy, więc weszli na mur i mierzyli górą, cały dzień rąbiąc ciernie.

  W jednej z wież znaleźli coś, czego trudno się spodziewać w wartowni: ołtarz.
  Kto trzymał tam straż, być może także się tam modlił.
  Mur też miał, jak się zdaje, dwa zadania.
  Powstrzymywał wrogów i wyznaczał święty teren, na którym władcy i kapłani żyli z dala od reszty.

  Wejść było tylko pięć, wszystkie wąskie, a przez jedno z nich zaraz przejdziesz.
  Idź ścieżką za róg i przez bramę, a zobaczysz Dom Północno-Zachodni.
background: >-
  Stephens i Catherwood zaczęli pomiary przy klifie na południowym wschodzie i obeszli mur, aż
  znów dotarli do morza. Drzewa tak szczelnie zasłaniały miasto, że jego układ dostrzegli dopiero
  przy rysowaniu planu: był to prostokąt z El Castillo pośrodku boku zwróconego ku morzu.
architecture: >-
  Mur otacza teren o wymiarach około 380 na 170 metrów. Ma mniej więcej 4 metry wysokości i 6
  metrów grubości, choć publikowane dane się różnią. Dwie bramy wychodzą na północ, dwie na
  południe, a jedna na zachód. Wieże stoją w obu narożnikach od strony lądu, kilka stopni ponad
  koroną muru.
significance: >-
  W obrębie murów mieściło się centrum znacznie większej osady. Wewnątrz sprawowano rządy i
  odprawiano obrzędy, a ludzie niższego stanu mieszkali na zewnątrz. Ślady po nich ciągną się
  przez kilka kilometrów, więc już ścieżka przed murem biegnie przez część dawnego miasta.
facts:
  - Według pomiarów Stephensa cały mur ma 2800 stóp, czyli około 850 metrów.
  - Wieża południowo-zachodnia to kwadrat o boku 3,7 metra, z dwoma wejściami.
  - W 1842 roku ze szczytu muru wyrastały kolczaste agawy.
captions:
  wall-today.webp: Na północno-zachodnim narożniku muru z szarego kamienia stoi mała kwadratowa wieża strażnicza.
  wall-detail.webp: 'Wizja artystyczna Tulum z lotu ptaka: trzy mury, pięć bram, dwie wieże i morze jako czwarty bok.'
