title: Klif i niebo Majów
narration: |
  Trzymaj się z dala od krawędzi i spójrz tam, gdzie morze styka się z niebem.
  Dla astronoma bez teleskopu ta czysta linia to świetny przyrząd.
  Przychodź tu co dzień o świcie, a zobaczysz, jak wschód słońca sunie po niej na północ do czerwca, a potem na południe do grudnia.
  Majowie kierowali wiele budowli ku słońcu w wybrane dni, co pomagało im wyznaczać porę siewów i świąt.

  Teraz wyobraź sobie, że przychodzisz godzinę wcześniej, po ciemku.
  Nisko nad wodą wisi światło jaśniejsze od każdej gwiazdy.
  To Wenus, a majańscy obserwatorzy nieba znali jej zwyczaje na pamięć.
  Miesiącami wschodzi przed słońcem, a potem znika.
  Wraca na wieczorne niebo, zostaje na całe miesiące i znów przepada, na jakieś osiem dni.
  Aż pewnego ranka jest z powrotem, tam, nad morzem.
  Cały cykl trwa około 584 dni.

  Wiemy, że go zmierzyli, bo ta liczba kryje się w jednej z nielicznych ocalałych ksiąg Majów, Kodeksie drezdeńskim.
  Dzięki jego tablicom kapłan mógł przewidzieć powrót planety na wiele lat naprzód.
  Nie bez powodu wolał wiedzieć zawczasu.
  Rysunki obok liczb pokazują Gwiazdę Poranną jako wojownika, który ciska włóczniami, a pod nim leżą jego ofiary.
  To, co na niebie najpiękniejsze, było uzbrojone.

  Zejdź na ziemię i idź ścieżką wzdłuż brzegu na południe, gdzie stoi Świątynia Morza.
background: >-
  Kodeks drezdeński to malowana księga Majów z Jukatanu, często datowana na trzynasty wiek, gdy
  Tulum się rozrastało. Pięć jego stron śledzi Wenus przez pięć cykli. Razem daje to 2920 dni,
  dokładnie osiem lat po 365 dni, po czym układ niemal się powtarza.
architecture: >-
  Archeolog Ivan Šprajc zmierzył orientację budowli na całych nizinach Majów. Na tym wybrzeżu
  znalazł wiele zwróconych ku skrajnym położeniom Księżyca na horyzoncie, często w sąsiedztwie
  innych, skierowanych ku słońcu w dniu przesilenia. Popularne twierdzenia o orientacji na
  równonoc uważa za bezpodstawne.
significance: >-
  Dla Majów astronomia, rolnictwo i religia były częściami jednej wiedzy. Możesz usłyszeć o
  promieniach słońca, które w szczególne dni przechodzą przez okna Tulum. Relacje różnią się co do
  dat, a samo ustawienie budowli nie dowodzi, że było zamierzone.
facts:
  - Kodeks drezdeński dzieli każdy cykl Wenus na okresy liczące 236, 90, 250 i 8 dni.
  - Na tym wybrzeżu szczególnie ważny był kult Księżyca.
  - Stephens widział z El Castillo, jak u stóp klifu przepływa ryba, którą ocenił na 8 do 10 stóp, czyli do 3 metrów.
captions:
  clifftop-today.webp: Drewniane schody prowadzą ze szczytu klifu na plażę pod El Castillo.
  clifftop-detail.webp: Wizja artystyczna obserwatora nieba na klifie przed świtem, z Wenus świecącą nad morzem.
