title: Zatoczka
narration: |
  Spójrz w dół, tam, gdzie skała się rozstępuje, a od morza wsuwa się język piasku.
  Wśród tych klifów właśnie tu łatwo przybić do brzegu.
  Całkiem możliwe, że był to port Tulum, a zarazem powód, dla którego w ogóle powstało tu miasto.

  Wiemy, jaką łódź sobie wyobrazić, bo pewien trzynastolatek taką zobaczył, a później opisał.
  Miał na imię Ferdynand, a jego ojcem był Krzysztof Kolumb.
  W 1502 roku u wybrzeży Hondurasu spotkali kupieckie czółno, najprawdopodobniej należące do Majów.
  Było długie jak galera, szerokie na ponad dwa metry i wydrążone z jednego pnia.
  Wiosłowało w nim dwudziestu pięciu mężczyzn.
  Pośrodku, pod daszkiem z liści palmowych, siedziały kobiety i dzieci, a wokół piętrzył się ładunek.

  Hiszpanie zajęli czółno i przetrząsnęli towary, a nikt na pokładzie nie stawiał oporu.
  Wtem rozsypało się trochę małych brązowych ziaren i kupcy zapomnieli o strachu.
  Rzucili się je zbierać, pisał Ferdynand, jakby wypadły im własne oczy.
  Było to kakao, czyli ziarno, które daje nam czekoladę.
  Tutaj każdy znał jego wartość.

  Teraz wyobraź sobie, że takie czółno wsuwa się na ten piasek.
  Wyładuj kakao, a potem bawełnę, miedziane dzwoneczki, jadeit i czarne szkło wulkaniczne z gór Gwatemali.
  Ktoś się na tym wszystkim wzbogacił.
  Dobrego kandydata znajdziesz od strony lądu, tam, gdzie stoi Dom Halach Uinica.
background: >-
  Zatoczka jest znana pod hiszpańską nazwą La Caleta. Mogli stąd wypływać nie tylko kupcy, ale i
  rybacy. Do Tulum wiodły szlaki lądowe i morskie, a wśród tutejszych znalezisk są krzemień i
  ceramika z Jukatanu oraz jadeit i obsydian z Gwatemali.
architecture: >-
  Przystań jest naturalna: to piaszczysta wyrwa w wapiennym klifie. Po obu stronach, tuż obok,
  stoją święte budowle miasta: Świątynia Boga Wiatru na północnym cyplu i okręg El Castillo na
  południu. Kto schodził tu na ląd, był już w obrębie murów.
significance: >-
  Majowie nie mieli zwierząt jucznych, więc lądem towary wędrowały na ludzkich plecach. Duże
  czółno zabierało o wiele więcej. Handel morski łączył miasta tego wybrzeża z Hondurasem i Zatoką
  Meksykańską, a razem z ładunkiem mogły podróżować style w sztuce i formy kultu.
facts:
  - Zatoczkę zamknięto dla zwiedzających, by chronić żółwie morskie składające tu jaja.
  - Kolumb spotkał czółno przy wyspie Guanaja podczas swojej czwartej i ostatniej wyprawy.
  - Ferdynand porównał daszek czółna do zadaszenia weneckiej gondoli.
captions:
  cove-today.webp: Ślady żółwia przecinają jasny piasek małej zatoczki między wapiennymi klifami.
  cove-detail.webp: Wizja artystyczna wioślarzy wprowadzających do zatoczki wyładowane kupieckie czółno.
