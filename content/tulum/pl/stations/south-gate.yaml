title: Brama Południowa
narration: |
  Znajdź wąskie przejście w murze, ale zanim w nie wejdziesz, obejrzyj się na miasto.
  Pod koniec szesnastego wieku, po hiszpańskim najeździe i chorobach, które z nim przyszły, te domy stały puste.
  Zwiedzający często pytają, gdzie się podziali Majowie.

  W 1847 roku, pięć lat po wyjeździe Stephensa, Majowie z Jukatanu powstali, by walczyć o ziemię i wolność.
  Te zmagania nazywa się wojną kast, a w tutejszych lasach trwały ponad pięćdziesiąt lat.
  Powstańcy słuchali rozkazów świętych krzyży, które podobno przemawiały.
  W Tulum głos krzyży objaśniała kobieta, María Uicab, kapłanka i dowódczyni, zwana królową Tulum.
  Pewien ówczesny autor pisał, że mieszkańcy wiosek wciąż regularnie przychodzą do El Castillo.
  Tam, w świątyni przodków, zapalali woskowe świece i palili kopal.

  Odpowiedź brzmi więc: Majowie są tutaj.
  Około trzech czwartych miliona ludzi w Meksyku mówi językiem Majów z tego półwyspu, a kolejne miliony językami pokrewnymi.
  Możesz go dziś usłyszeć w autobusie albo na targu.
  Codzienne powitanie to „Bix a beel”, czyli: jak twoja droga?

  Nasza kończy się przy tej bramie.
  Przechodząc, uważaj na głowę, tak jak ludzie robią to od stuleci.
  Dziękuję za wspólny spacer.
  Do widzenia, i niech twoja droga będzie dobra.
background: >-
  Wojna kast trwała od 1847 do 1901 roku. Siły Majów były bliskie zajęcia całego półwyspu, zanim
  zepchnięto je do lasów na wschodzie. Tam Majowie rządzili się sami, zjednoczeni wiarą w Mówiący
  Krzyż, a Tulum stało się jednym z jej ośrodków.
architecture: >-
  To jedna z dwóch bram w południowym murze, z których każda ma według pomiarów Stephensa około
  1,5 metra szerokości. Mur jest tak gruby, że brama to właściwie krótki korytarz, łatwy do
  pilnowania i zablokowania. Na końcu tego muru, od strony lądu, stoi druga wieża strażnicza.
significance: >-
  Tulum pozostało świętym miejscem długo po tym, jak przestano w nim mieszkać. Dziś w Meksyku i
  Ameryce Środkowej żyje około siedmiu milionów Majów, którzy mówią mniej więcej trzydziestoma
  językami. Jukatański język maja jest szeroko używany, ale uczy się go mniej dzieci niż dawniej.
facts:
  - Meksykański spis ludności z 2020 roku wykazał 774 755 osób mówiących jukatańskim językiem maja.
  - Wyznawców Mówiącego Krzyża nazywano Cruzob, od hiszpańskiego słowa oznaczającego krzyż i majańskiej końcówki liczby mnogiej.
  - W 1924 roku Carnegie Institution wydała pracę Samuela Lothropa o tych ruinach.
  - Gdy ktoś powita cię słowami „Bix a beel”, odpowiedz „Ma’alob”, czyli „dobrze”.
captions:
  south-gate-today.webp: Wąska, nakryta kamieniami brama prowadzi przez gruby południowy mur.
  south-gate-detail.webp: Wizja artystyczna świec i kopalu płonących przed drewnianym krzyżem we wnętrzu El Castillo w dziewiętnastym wieku.
