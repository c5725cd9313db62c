title: Witaj w Mieście Świtu
narration: |
  W 1518 roku wzdłuż tego wybrzeża płynęły hiszpańskie statki.
  Przed zachodem słońca minęły miasto tak wielkie, że Sewilla, jak zapisał jeden z żeglarzy, nie wydałaby się większa ani lepsza.
  Miało bardzo wysoką wieżę.
  Tłum na brzegu podnosił i opuszczał dwie chorągwie, przyzywając obcych.
  Statki popłynęły dalej.

  To było zapewne właśnie to miasto, a ty możesz dziś wejść do środka.
  Witaj w Tulum.
  Między drzewami przy ścieżce wypatrz długi wał z szarego kamienia.
  To mur miejski, a słowo Tulum znaczy właśnie mur.
  Ludzie, którzy za nim mieszkali, nazywali chyba swój dom Zama, czyli świt, bo patrzy on na wschód słońca.
  Byli to Majowie, a większość tego, co zobaczysz, zbudowali między rokiem 1200 a 1450.
  Wiele miast Majów w lasach południa stało wtedy pustych od stuleci, a na tym wybrzeżu kwitł handel.

  Nasz spacer to szesnaście przystanków i nieco ponad kilometr.
  Każda opowieść włączy się sama, gdy dojdziesz na miejsce, więc telefon może zostać w kieszeni.
  Kiedy mnie usłyszysz, stań w cieniu i posłuchaj do końca, zanim ruszysz dalej.
  Zajmę ci niecałe dwie minuty, a potem powiem, dokąd iść.
  Nie przechodź, proszę, za liny, a wspinaczkę zostaw legwanom.
  Teraz idź ścieżką na północ, na zewnątrz miasta, do następnego przystanku: Mur i wieża strażnicza.
background: >-
  Tulum należy do późnego okresu postklasycznego, ostatniej epoki w dziejach Majów przed
  hiszpańskim najazdem. Majańscy rolnicy mieszkali wtedy we wsiach już od grubo ponad dwóch
  tysięcy lat. Miasto przetrwało pierwsze hiszpańskie wyprawy o kilka dziesięcioleci, a pod koniec
  szesnastego wieku było już puste.
architecture: >-
  Budowle wzniesiono w stylu Wschodniego Wybrzeża półwyspu Jukatan. Zwróć uwagę na niskie
  platformy, wąskie drzwi, ściany rozchylające się ku górze i dwa pasy gzymsów pod dachem. Szersze
  wejścia są podzielone kolumnami. Surowy kamień, który widzisz, w dużej części krył się kiedyś
  pod tynkiem i farbą.
significance: >-
  Często słyszy się, że cywilizacja Majów skończyła się około 900 roku, gdy opustoszało wiele
  miast na południu. Większa część Tulum powstała co najmniej trzy stulecia później. Tutejsze
  świątynie, malowidła i sprowadzane towary pokazują, jak wyglądało życie Majów, gdy po raz
  pierwszy zobaczyli je Europejczycy.
facts:
  - Miasto stoi na wapiennym klifie o wysokości około 12 metrów.
  - Wyprawą z 1518 roku dowodził Juan de Grijalva, a relację z niej spisał Juan Díaz.
  - Teren wokół ruin jest od 1981 roku parkiem narodowym.
  - 'Sacbé, nazwa tego przewodnika, znaczy „biała droga”: tak Majowie nazywali brukowany trakt na nasypie.'
captions:
  welcome-today.webp: Biała ścieżka biegnie w cieniu drzew po zewnętrznej stronie zachodniego muru, a na kamieniach odpoczywa legwan.
  welcome-detail.webp: Wizja artystyczna malowanego miasta na klifie o świcie, z hiszpańskim statkiem z 1518 roku na morzu.
