name: Tulum
region: Quintana Roo, Messico
tagline: La città murata a picco sui Caraibi
description: >-
  Tulum era una città mercantile maya, con le mura su tre lati e una scogliera sul quarto. Fu
  costruita in gran parte tra il 1200 e il 1450, ed era ancora abitata quando passarono le prime
  navi spagnole. Il percorso attraversa una porta nelle mura e conduce a un approdo per canoe, a
  un dio che si tuffa a testa in giù e a un tempio dipinto in cui alcuni esploratori si
  imbatterono andando a caccia di tacchini.
visitTips:
  - Calcola circa due ore. L’ombra è poca, quindi arriva presto e metti un cappello.
  - Porta l’acqua in una borraccia. Il parco circostante vieta la plastica monouso.
  - Porta gli auricolari e indossa scarpe adatte a gradini irregolari.
  - Resta dietro le corde e lontano dal bordo della scogliera. È vietato salire sugli edifici o entrarvi.
landmarks:
  entrance: Ingresso
  watchtower: Torre di guardia
  northwest-house: Casa del Nord-Ovest
  cenote-house: Casa del Cenote
  shrines: Tempietti
  wind-temple: Dio del Vento
  cove: Caletta
  halach-uinic-house: Halach Uinic
  descending-god-temple: Dio Discendente
  columns-house: Colonne
  castillo: El Castillo
  frescoes-temple: Affreschi
  chultun-house: Casa del Chultun
  funerary-platform: Piattaforma funeraria
  initial-series-temple: Serie Iniziale
  beach-stairs: Discesa a mare
  sea-temple: Tempio del Mare
  exit: Uscita
imageCredit: Illustrazione
credits:
  - I racconti e i testi sono stati scritti e tradotti da un modello di IA a partire dalle fonti elencate.
  - I racconti sono letti da voci sintetiche.
  - Le immagini sono illustrazioni disegnate da un modello di IA.
  - Le posizioni di tappe, edifici e sentieri sono stimate e non sono state verificate sul posto.
  - Questa guida non è ancora stata rivista da un archeologo.
