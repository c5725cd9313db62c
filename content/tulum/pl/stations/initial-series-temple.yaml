title: Świątynia Serii Początkowej
narration: |
  Oto mała budowla, z którą wiąże się wielka zagadka.
  Poszukaj jednoizbowej świątyni tuż na południe od El Castillo.
  W jej pobliżu Stephens i Catherwood znaleźli kawałki rzeźbionej kamiennej płyty, czyli steli.
  Przedstawia ona władcę w paradnym stroju, w otoczeniu hieroglifów, a wśród hieroglifów jest data.

  W sprawie dat Majowie byli dokładni.
  Liczyli każdy dzień od stworzenia obecnego świata, ponad pięć tysięcy lat temu.
  Dni łączyli w dwudziestki, potem w lata, potem w dwudziestki lat, i tak dalej.
  Nazywamy to Długą Rachubą, a gdy otwiera inskrypcję, Serią Początkową.
  Kropka oznaczała jeden, a kreska pięć.
  Był nawet znak na zero.

  Przelicz rachubę z tego kamienia, a wyjdzie ci rok 564.
  I tu jest zagadka, bo to ponad sześćset lat wcześniej, niż powstały budowle wokół ciebie.
  Czy było tu starsze miasto, po którym prawie nie został ślad?
  A może ktoś przytaszczył kamień z innego miasta, na przykład z Cobá, daleko za lasem?
  Jeśli tak, to już wtedy był antykiem, a ktoś uznał, że wart jest wiele potu.
  Później zawędrował jeszcze dalej, bo w 1924 roku kupiło go Muzeum Brytyjskie w Londynie.

  Po więcej arytmetyki idź ścieżką w górę, do następnego przystanku: Klif i niebo Majów.
background: >-
  Świątynia zawdzięcza nazwę Steli 1, na której widnieje najstarsza data znana z Tulum. Podaje się
  ją czasem jako rok założenia miasta, ale kamień, który mógł zostać przeniesiony, nie może tego
  dowieść. Zanim stela trafiła do Londynu, należała do archeologa Thomasa Ganna.
architecture: >-
  Świątynia to jedna niewielka izba po południowej stronie okręgu El Castillo. Stela jest wapienną
  płytą o wysokości około 1,8 metra, pokrytą płaskorzeźbą. Woda zatarła jej powierzchnię, a części
  podstawy brakuje.
significance: >-
  Daty Długiej Rachuby pozwalają historykom umiejscawiać wydarzenia z dziejów Majów z dokładnością
  do dnia. System wyszedł z użycia przed przybyciem Hiszpanów, zastąpiony krótszą rachubą.
  Równolegle stosowano kalendarz rytualny liczący 260 dni i rok liczący 365 dni, które zrównywały
  się co 52 lata.
facts:
  - Według przyjętych obliczeń Długa Rachuba zaczyna się 11 sierpnia 3114 roku p.n.e.
  - Jednostki Długiej Rachuby liczą 1, 20, 360, 7200 i 144 000 dni.
  - Władca na steli nosi nakrycie głowy boga K’awiila i spódnicę boga kukurydzy.
  - Archeolodzy znają tę świątynię jako Strukturę 9.
captions:
  initial-series-temple-today.webp: Mała, jednoizbowa Świątynia Serii Początkowej stoi na niskiej platformie.
  initial-series-temple-detail.webp: 'Wizja artystyczna Steli 1: stojący władca w obramowaniu kolumn glifów i liczb zapisanych kreskami i kropkami.'
