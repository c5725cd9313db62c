title: Świątynia Morza
narration: |
  Po El Castillo tę świątynię łatwo minąć.
  W krzakach blisko klifu poszukaj prostej kamiennej izby z jednym wejściem.
  Ma ona niecałe pięć metrów długości.
  A jednak mały budynek w tym miejscu, najpewniej właśnie ten, odpowiedział Stephensowi na pewne pytanie.

  W innych wnętrzach Tulum widział on otwory u szczytu ścian i warstwę gruzu na podłodze.
  Podejrzewał, że były tam płaskie dachy, ale wszystkie się zawaliły.
  Aż tutaj schylił się w drzwiach, spojrzał w górę i zobaczył dach, który wciąż się trzymał.
  Od ściany do ściany biegły cztery drewniane belki.
  W poprzek leżały cieńsze żerdzie, ciasno jedna przy drugiej, a na nich gruba skorupa z zaprawy i kamyków.
  To drewno jakimś cudem przetrwało wilgoć, owady i burze.

  Stephens zauważył jeszcze dwie rzeczy.
  Po obu stronach wejścia wmurowano duże morskie muszle, jego zdaniem po to, by trzymały drzwi.
  A pod tylną ścianą stał ołtarz z szorstkim, trójkątnym kamieniem na wierzchu.
  Miasto było puste od jakichś dwustu pięćdziesięciu lat, a jego ulice porastał las.
  Ten kamień wyglądał jednak tak, jakby używano go całkiem niedawno.
  Stephens to zanotował i zajął się czym innym.
  Wygląda na to, że ktoś wciąż znał tu drogę.

  Zapamiętaj tę myśl i idź wzdłuż muru w głąb lądu, gdzie czeka ostatni przystanek, Brama Południowa.
background: >-
  Nazwa Świątynia Morza jest współczesna. Stephens opisał bezimienny budynek na skraju klifu, w
  pobliżu południowo-wschodniego narożnika muru, i zaznaczył go na planie ze względu na drewniany
  dach. Położenie pasuje do tej świątyni, choć identyfikacja nie jest pewna.
architecture: >-
  Izba zmierzona przez Stephensa miała około 4,6 na 3 metry, a w środku nieco ponad 2 metry
  wysokości. Główne belki miały około 15 centymetrów grubości, a poprzeczne żerdzie o połowę
  mniej. Zaprawę położono na mokro, po czym stężała w jedną litą płytę.
significance: >-
  Budownictwo Majów słynie głównie z kamiennych sklepień, po części dlatego, że drewniane dachy
  tak rzadko się zachowują. Ten dach wyjaśnia, czemu pałace Tulum stoją dziś pod gołym niebem, a
  sklepione świątynie wciąż są zadaszone. Gdy belki butwiały, walił się cały dach.
facts:
  - W wierzeniach Majów morze na wschodzie było źródłem chmur deszczowych.
  - Koncha symbolizowała morze, oddech i wiatr, a grano na niej jak na trąbie.
  - Archeolodzy znają tę świątynię jako Strukturę 54.
captions:
  sea-temple-today.webp: Świątynia Morza, mała i prosta kamienna izba, stoi wśród zarośli na klifie.
  sea-temple-detail.webp: Wizja artystyczna zarośniętego wejścia, jakie zastał Stephens, z dużymi muszlami po bokach i ołtarzem w środku.
