title: Świątynia Boga Wiatru
narration: |
  Zanim na cokolwiek spojrzysz, poczuj, skąd wieje wiatr.
  Teraz znajdź małą, samotną świątynię na cyplu i zobacz, na czym stoi.
  Izba jest kwadratowa, ale podstawa zaokrąglona, i to w mieście, gdzie prawie wszystko ma kanty.

  To tej krągłości świątynia zawdzięcza dzisiejszą nazwę.
  W środkowym Meksyku okrągłe świątynie miał bóg wiatru, Ehecatl, jedna z postaci Pierzastego Węża, którego Majowie zwali Kukulkanem.
  Aztekowie mówili, że nowo narodzone słońce wisiało na niebie bez ruchu, póki ten bóg nie pchnął go podmuchem w drogę.
  Zamiatał też ścieżkę przed bogami deszczu.
  Jeśli znasz poryw wiatru przed tropikalną ulewą, wiesz dlaczego.
  Możesz usłyszeć, że ta świątynia gwizdała, ostrzegając przed huraganami.
  To ładna historia, która wciąż czeka na dowody.

  Teraz tuż na północ od świątyni poszukaj rzędu kamiennych skrzynek.
  To także świątynie, tyle że w miniaturze, z drzwiami, przez które nie przeszedłby żaden dorosły.
  Majowie stawiali takie kapliczki wzdłuż całego wybrzeża.
  Wierni zostawali na zewnątrz i zapewne wkładali do środka jedzenie albo tlącą się grudkę żywicy zwanej kopalem.
  Jedni archeolodzy sądzą, że proszono tak o deszcz i plony, inni, że czczono przodków.
  Komukolwiek posyłano ten dym, wiatr go doręczał.

  Nasz następny przystanek, tuż obok cypla, to Zatoczka.
background: >-
  Meksykański Narodowy Instytut Antropologii i Historii nazywa ten zespół budowli Grupą Kukulkana.
  Związek z bogiem wiatru opiera się na kształcie podstawy świątyni i porównaniu z okrągłymi
  świątyniami w innych miejscach. Nie wiadomo, jak nazywali ją mieszkańcy Tulum.
architecture: >-
  Świątynia to jedna sklepiona izba z jednymi drzwiami, zwróconymi na północ. Po tej samej stronie
  na podstawę prowadzą stopnie, a górę ścian obiegają dwa gzymsy. W środku znaleziono resztki
  małego ołtarza, a na dachu ślady rzeźb.
significance: >-
  Miniaturowe kapliczki to znak rozpoznawczy stylu Wschodniego Wybrzeża z ostatnich stuleci przed
  hiszpańskim najazdem. Spotyka się je zarówno w okręgach publicznych, jak i w rodzinnych
  zagrodach. W Cobá stawiano je na szczytach piramid, które liczyły już setki lat.
facts:
  - Azteccy artyści przedstawiali boga wiatru w czerwonej masce w kształcie dzioba.
  - Według niektórych mitów bóg wiatru dał też ludziom zdolność kochania.
  - Świątynia to Struktura 45, a kapliczki to Struktury od 39 do 44.
captions:
  wind-temple-today.webp: Mała Świątynia Boga Wiatru stoi na okrągłej podstawie na skalistym cyplu nad morzem.
  wind-temple-detail.webp: Wizja artystyczna trzech miniaturowych kapliczek z ofiarami u wejść i unoszącym się dymem kopalu.
