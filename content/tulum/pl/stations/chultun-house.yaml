title: Dom z Chultunem
narration: |
  Znajdź długi dom bez dachu, między tobą a Świątynią Fresków.
  Gdy Stephens przedarł się do środka, z podłogi wyrastały drzewa.
  Niska platforma tuż na południe była, jak się sądzi, miejscem pochówku.
  Dom wziął jednak nazwę od czegoś, co łatwo przeoczyć: od dziury w ziemi.

  Chultun to cysterna Majów, a robi się ją tak.
  Wykuj w wapieniu otwór mniej więcej na szerokość ramion.
  Przebij się przez twardą skorupę do miększej skały, a potem kop na boki, aż staniesz w olbrzymiej butli.
  Następnie otynkuj ściany, żeby trzymały wodę.
  Wyjdź na górę i wybrukuj ziemię wokół szyjki, z lekkim spadkiem do środka.
  Na koniec dopasuj kamienną pokrywę i czekaj na porę deszczową.

  W Tulum archeolodzy znają dwa takie zbiorniki, które chyba właśnie tak chwytały wodę.
  Miastu z cenotą w obrębie murów nie trzeba było wielu.
  Ale po drugiej stronie półwyspu, na wzgórzach wokół Uxmal, woda gruntowa leży ponad sześćdziesiąt metrów pod ziemią.
  Tam Majowie wykuli ich tysiące i całe miasta przeżywały porę suchą dzięki zapasom deszczówki.
  Czasem tynkarz, zanim wyszedł po raz ostatni, lepił na ścianie małą żabkę.
  Potem zakrywała ją woda, a ona siedziała tam sobie w ciemności.

  Wróć w stronę El Castillo i odbij na południe, gdzie stoi Świątynia Serii Początkowej.
background: >-
  Był to zapewne dom wysoko postawionej rodziny. Wygląda na to, że jest jedną z trzech budowli, na
  które wyprawa Stephensa natrafiła tuż przed opuszczeniem Tulum. Stephens odnotował uszkodzoną
  figurę nad wejściem, a dom należy do sześciu budowli w mieście, o których wiadomo, że mają
  wizerunek Zstępującego Boga.
architecture: >-
  Dom mierzy około 14 na 8 metrów i stoi na tarasie o wysokości 1,8 metra. Schody pośrodku
  prowadzą do wejścia z dwiema kolumnami. Wewnątrz są dwie długie, równoległe izby i jedna
  mniejsza, w której Stephens widział ołtarz służący jego zdaniem do palenia kopalu.
significance: >-
  Gromadzenie deszczówki pozwalało Majom żyć tam, gdzie nie było rzeki, jeziora ani cenoty. Miasta
  kopały cysterny stosownie do liczby mieszkańców, więc licząc je, można szacować zaludnienie.
  Chultun, który przestał trzymać wodę, mógł zyskać drugie życie jako spichlerz na kukurydzę.
facts:
  - Dom stoi około 16 metrów od Świątyni Fresków.
  - Duże chultuny w innych częściach Jukatanu mieściły 30 000 litrów lub więcej.
  - W niektórych pokrywach wycinano cztery rowki, którymi spływał deszcz.
  - Archeolodzy znają ten dom jako Strukturę 20.
captions:
  chultun-house-today.webp: Długi, pozbawiony dachu Dom z Chultunem stoi obok niskiej platformy grobowej.
  chultun-house-detail.webp: 'Wizja artystyczna w przekroju: deszcz spływa do wykutego w skale chultunu w kształcie butelki.'
