title: Dom Halach Uinica
narration: |
  Stań plecami do morza i poszukaj szerokiej platformy z ułamanymi kolumnami i strzechą.
  Strzecha jest współczesna i chroni stiukowego boga przed słońcem i deszczem.
  Halach Uinic znaczy „prawdziwy człowiek” i był to tytuł władcy Majów.
  Taki władca rozsądzał spory, organizował obronę, przewodniczył obrzędom, a urząd przekazywał w rodzinie.
  Czy któryś tu mieszkał, można tylko zgadywać.
  Dom jest z pewnością dość okazały.

  Wydawałoby się, że tak uczęszczane miejsce nie ma już tajemnic.
  A jednak w 2023 roku ekipa, która torowała nową ścieżkę między tym domem a sąsiednim pałacem, natrafiła na głaz.
  Za nim było wejście do jaskini.
  Nad otworem ktoś przylepił stiukiem do skały morską muszlę, i ona wciąż tam była.

  Komory w środku sięgały mniej więcej do kolan.
  Archeolodzy pracowali w upale i ciemności, w towarzystwie owadów.
  W jaskini spoczywało co najmniej osiem osób, głównie dorosłych, pochowanych w samym środku miasta.
  Obok leżały skorupy naczyń, mała miseczka do ucierania oraz szczątki żółwi, barakudy i żarłacza tygrysiego.
  Ci ludzie żyli morzem i zabrali morze ze sobą.
  Przez dziesięciolecia zwiedzający spacerowali kilka kroków dalej.

  Idź w stronę najwyższej budowli i zatrzymaj się, gdy ukaże się jej mała sąsiadka, Świątynia Zstępującego Boga.
background: >-
  Gdy przybyli Hiszpanie, Jukatan dzielił się na wiele prowincji. Niektórymi rządził halach uinic,
  który stawiał na czele miast lokalnych naczelników, zwanych batabami. W innych batabowie sami
  sprawowali władzę. Nazwa tego budynku jest współczesna, a jego mieszkańcy pozostają nieznani.
architecture: >-
  Dom stoi na platformie, a jego wejście tworzą cztery kolumny i filar. Tylna izba ma kapliczkę
  przy ścianie w głębi oraz własne drzwi. Postać pod strzechą to Zstępujący Bóg wymodelowany w
  stiuku.
significance: >-
  W Tulum wciąż trwają wykopaliska. W 2024 roku archeolodzy poinformowali o jamie w kształcie
  butelki odkrytej w tym domu, jedynej na stanowisku, którą znaleziono wewnątrz budynku. Wydaje
  się, że przechowywano w niej żywność, zanim zaczęła służyć obrzędom, i może być starsza niż
  miasto, które widzisz.
facts:
  - Jama wewnątrz domu ma 2,48 metra szerokości i 2,39 metra głębokości.
  - Z niektórych kości zwierzęcych znalezionych w jaskini wykonano igły, szydła i rączki wachlarzy.
  - Po wykopaliskach jaskinię ponownie zakryto, aby ją chronić.
  - Archeolodzy znają ten dom jako Strukturę 25.
captions:
  halach-uinic-house-today.webp: Na kamiennej platformie stoją ułamane kolumny i ściany, a środek osłania współczesna wiata kryta strzechą.
  halach-uinic-house-detail.webp: 'Wizja artystyczna jaskini odkrytej w 2023 roku: światło pada zza głazu na ceramikę i muszlę w niskiej komorze.'
