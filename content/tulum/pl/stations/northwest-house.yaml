title: Dom Północno-Zachodni
narration: |
  Jesteś w mieście, a jako pierwszy wita cię czyjś dom.
  Poszukaj niskiego budynku bez dachu, niedaleko bramy.
  Kamienne ściany i kolumny wskazują na dość ważną rodzinę.
  Wielu ludzi, nawet w obrębie murów, mieszkało w krytych strzechą domach z żerdzi, na niskich platformach.
  Domy dawno zbutwiały, ale ich platformy zobaczysz po drodze w trawie.

  Odbudujmy na chwilę jeden z nich i przenieśmy się w poranek sprzed sześciuset lat.
  Przez palmowy dach sączy się dym z ognia rozpalonego między trzema kamieniami.
  Kobieta klęczy przy kamiennej płycie i rozciera kukurydzę ugotowaną z odrobiną palonego wapna.
  To samo szuranie dobiega ze wszystkich domów dokoła.
  Z ciasta powstaną tamales albo tortille, które zje się z fasolą, dynią i chili.

  Kukurydza była tak ważna, że Majowie z wyżyn Gwatemali zapisali w księdze Popol Vuh taką historię.
  Bogowie chcieli istot, które umiałyby do nich mówić i ich czcić.
  Najpierw ulepili ludzi z błota, ale błotni ludzie się rozpadli.
  Spróbowali z drewna, lecz drewniani ludzie zapomnieli o stwórcach i zbuntowały się przeciw nim nawet ich własne garnki.
  Ci, którzy ocaleli, uciekli na drzewa i stali się małpami.
  W końcu bogowie sięgnęli po ciasto z kukurydzy, i ci ludzie to my.

  Każda kuchnia potrzebuje wody, więc idź ścieżką ku morzu, gdzie czeka Dom nad Cenotą.
background: >-
  Dom zawdzięcza nazwę wyłącznie położeniu w obrębie murów i nikt nie wie, kto w nim mieszkał.
  Miejsce za murem przypadało ludziom wysokiego stanu. Nawet na skromnych platformach obok stały
  domy rodzin na tyle ważnych, by mieszkać blisko świątyń.
architecture: >-
  Budynek przypomina Dom z Chultunem, który zobaczysz w dalszej części spaceru, z podwyższoną
  podstawą i wejściem podzielonym kolumnami. Niektóre platformy domów wyglądają na przechylone.
  Teren w obrębie murów jest wklęsły jak płytka misa, a wiele z nich zbudowano na jej zboczach.
significance: >-
  Dom Majów był też małym modelem wszechświata. Inskrypcje opowiadają, że bogowie dali początek
  obecnemu światu, ustawiając trzy kamienie, w których często widzi się palenisko. Tradycja Majów
  odnajduje trzy kamienie paleniska także wśród gwiazd Oriona, a ogniem jest mgławica między nimi.
facts:
  - Gotowanie kukurydzy z wapnem, zwane nikstamalizacją, oddziela łuski i sprawia, że ziarno jest bardziej pożywne.
  - Płyta żaren to metate, a trzymany w dłoni rozcieracz to mano.
  - Tortille mogły dotrzeć do Majów późno, z innych części Meksyku.
  - Archeolodzy znają ten dom jako Strukturę 34.
captions:
  northwest-house-today.webp: Tuż za północno-zachodnią bramą stoi niski kamienny dom bez dachu, z dwiema kolumnami.
  northwest-house-detail.webp: 'Wizja artystyczna gospodarstwa Majów: kryte strzechą domy z żerdzi na niskich platformach, kukurydza, palenisko i żarna.'
