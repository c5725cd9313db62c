name: Tulum
region: Quintana Roo, Meksyk
tagline: Warowne miasto nad Morzem Karaibskim
description: >-
  Tulum było handlowym miastem Majów, z trzech stron chronionym przez mur, a z czwartej przez
  nadmorski klif. Powstało głównie między rokiem 1200 a 1450 i wciąż było zamieszkane, gdy
  przepływały tędy pierwsze hiszpańskie statki. Trasa prowadzi przez bramę w murze do przystani
  czółen, boga nurkującego głową w dół i malowanej świątyni, na którą odkrywcy natknęli się
  podczas polowania na indyki.
visitTips:
  - Zarezerwuj około dwóch godzin. Cienia jest mało, więc przyjdź wcześnie i załóż kapelusz.
  - Weź wodę w butelce wielokrotnego użytku. W otaczającym ruiny parku jednorazowy plastik jest zakazany.
  - Zabierz słuchawki i włóż buty dobre na nierówne stopnie.
  - Nie przechodź za liny i trzymaj się z dala od krawędzi klifu. Na budowle nie wolno się wspinać ani do nich wchodzić.
landmarks:
  entrance: Wejście
  watchtower: Strażnica
  northwest-house: Dom Płn.-Zach.
  cenote-house: Dom nad Cenotą
  shrines: Kapliczki
  wind-temple: Świątynia Wiatru
  cove: Zatoczka
  halach-uinic-house: Halach Uinic
  descending-god-temple: Zstępujący Bóg
  columns-house: Kolumny
  castillo: El Castillo
  frescoes-temple: Freski
  chultun-house: Dom z Chultunem
  funerary-platform: Platforma grobowa
  initial-series-temple: Seria Początkowa
  beach-stairs: Schody na plażę
  sea-temple: Świątynia Morza
  exit: Wyjście
imageCredit: Ilustracja
credits:
  - Opowieści i teksty napisał i przetłumaczył model sztucznej inteligencji na podstawie wymienionych źródeł.
  - Opowieści są czytane przez głosy syntetyczne.
  - Obrazy to ilustracje narysowane przez model sztucznej inteligencji.
  - Położenie przystanków, budowli i ścieżek jest szacunkowe i nie zostało sprawdzone na miejscu.
  - Tego przewodnika nie zrecenzował jeszcze archeolog.
