title: Dom Kolumn
narration: |
  Odwróć się od morza i znajdź szeroki budynek bez dachu, z rzędem kolumn w środku.
  To jeden z największych domów Tulum, często zwany Wielkim Pałacem.
  Dziś jest tu tylko słońce i nagi kamień, co daje całkiem mylne wrażenie.
  Wyobraźmy więc sobie wizytę, póki gospodarze są jeszcze w domu.

  Najpierw połóż na szczytach tych kolumn drewniane belki, a potem przykryj je płaskim dachem.
  Teraz wyobraź sobie, że wchodzisz głównymi drzwiami, od strony południowej.
  Po ostrym słońcu przez chwilę nie widzisz zupełnie nic.
  Potem z mroku wyłaniają się kolumny, jest ich sześć, wzdłuż całej głównej sali.
  Nikt nie podsuwa ci krzesła.
  Siadasz na ławie wymurowanej pod ścianą, a jeśli zostaniesz na noc, będzie to pewnie twoje łóżko.
  Rozmowa toczy się może o pogodzie albo o czółnie, które spóźnia się z Hondurasu.
  Być może czujesz kadzidło, bo rodzina ma w domu własną kapliczkę.

  Nagle coś porusza się w okienku i światło się zmienia.
  To zasłona.
  Możemy być tego prawie pewni, bo w ścianach zachowały się pierścienie, na których wisiały zasłony.
  Przepadł dach, przepadła tkanina, przepadły imiona wszystkich, którzy tu żyli.
  A jednak wiemy, że ktoś w tym domu zapragnął kiedyś odrobiny cienia albo odrobiny prywatności.

  Wizyta skończona, więc idź dalej, aż staniesz przed El Castillo.
background: >-
  Tutaj, między Domem Halach Uinica a Świątynią Fresków, żyli jedni z najważniejszych mieszkańców
  Tulum. Okręg El Castillo leżał kilka kroków stąd. Obie nazwy budynku to współczesne określenia
  jego ruin.
architecture: >-
  Dom wzniesiono najpierw na planie litery L, a później dobudowano skrzydło zachodnie. Kamienne
  sklepienie może przykryć tylko wąską przestrzeń, co widać po tutejszych świątyniach. Kolumny i
  drewno pozwalały budować sale dość szerokie, by pomieścić zgromadzenie.
significance: >-
  Świątynie pokazują, jak miasto publicznie czciło bogów, a ten dom, jak na co dzień żyły jego
  najznaczniejsze rodziny. Pod jednym dachem przesiadywano, spano i odprawiano obrzędy. Dobudowane
  skrzydło sugeruje, że potrzeby domowników z czasem rosły.
facts:
  - Okna z pierścieniami na zasłony znajdują się w wąskiej izbie na tyłach.
  - Stephens odnotował kamienne pierścienie także w El Castillo, po obu stronach wewnętrznych drzwi.
  - Archeolodzy znają ten dom jako Strukturę 21.
captions:
  columns-house-today.webp: Wewnątrz rozległego pałacu bez dachu wznosi się rząd kamiennych kolumn.
  columns-house-detail.webp: Wizja artystyczna wnętrza z kolumnami pod belkowym stropem, ławami wzdłuż ścian i zasłonami zawieszonymi na pierścieniach.
  columns-house-reconstruction.webp: Wizja artystyczna Domu Kolumn, zadaszonego, otynkowanego i pomalowanego, około 1450 roku.
