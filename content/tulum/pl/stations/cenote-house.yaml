title: Dom nad Cenotą
narration: |
  Wróć myślami do podróży do Tulum i spróbuj sobie przypomnieć jakąś rzekę po drodze.
  Prawie na pewno żadnej nie było.
  Deszczu tu nie brakuje, ale podłoże jest z wapienia i chłonie jak gąbka.
  Rzeki płyną pod spodem, w ciemności, przez zalane jaskinie, aż do morza.

  Teraz znajdź kamienny dom przy północnym murze i spójrz na skałę pod nim.
  Ten ciemny otwór to cenota.
  Zapadł się tu strop jaskini i dzięki temu można dostać się do wody.
  Samo słowo to majańska nazwa takiej studni, usłyszana hiszpańskim uchem.
  Na półwyspie są ich tysiące, a Majowie osiedlali się przy nich tak, jak inne ludy nad rzekami.

  Ta leżała w obrębie murów, co podczas oblężenia dodawałoby otuchy.
  Stephens widział jeszcze resztki stopni, które prowadziły w głąb.
  Wyobraź sobie, że schodzisz po nich z pustym dzbanem, z ostrego słońca w chłód, a potem wspinasz się z pełnym.
  Stephens uznał, że woda jest lekko słona, i jego ludzie woleli pić z zagłębienia w pobliskiej skale.

  Dla Majów te stopnie prowadziły jeszcze gdzie indziej.
  Cenota była bramą do podziemnego świata, gdzie zmarli spotykali swoich bogów i przodków.
  Codzienna wyprawa po wodę wiodła więc na skraj innego świata.

  Od wody przechodzimy do powietrza.
  Idź dalej ścieżką, a za jej łukiem czeka Świątynia Boga Wiatru.
background: >-
  Półwysep Jukatan to dawne dno morskie, zbudowane głównie z wapieni koralowych i innych wapieni
  morskich. Gdy poziom morza opadł, deszczówka wniknęła w szczeliny i wydrążyła jaskinie. W
  niektórych cenotach jest zarówno woda słodka, jak i słona, a granicę między nimi nazywa się
  halokliną.
architecture: >-
  Dom mierzy około 11 na 10 metrów i stoi blisko bramy północno-wschodniej, z cenotą przy jednym z
  narożników. Dzieli się na dwie główne izby i dwie mniejsze. Ich stropy były już zawalone, gdy
  Stephens opisywał budynek w 1842 roku.
significance: >-
  Źródło wody w obrębie murów musiało być cenne dla miasta zbudowanego z myślą o obronie. Cenoty
  były też miejscami obrzędów. Murowany dom postawiony tuż obok sugeruje, że dostęp do tej cenoty
  miał znaczenie, choć nie wiadomo, kto o nim decydował.
facts:
  - Majańskie słowo, od którego pochodzi „cenota”, zapisuje się jako ts’onot lub dzonot.
  - Majowie czasem poszerzali wejścia do jaskiń, by łatwiej dostać się do wody.
  - 'Chichén Itzá wzięło nazwę od cenoty: „u wylotu studni ludu Itzá”.'
  - Archeolodzy znają ten dom jako Strukturę 35.
captions:
  cenote-house-today.webp: Częściowo zrujnowany kamienny dom stoi na wapiennej półce nad ciemnym wylotem jaskini.
  cenote-house-detail.webp: 'Wizja artystyczna w przekroju: dom, wapień pod nim i stopnie prowadzące w dół, do wody.'
