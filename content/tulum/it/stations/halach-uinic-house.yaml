title: Casa dell’Halach Uinic
narration: |
  Con le spalle al mare, cerca l’ampia piattaforma con le colonne spezzate e un tetto di paglia.
  Il tetto è moderno, e ripara da sole e pioggia un dio di stucco.
  Halach Uinic significa vero uomo, ed era il titolo di un sovrano maya.
  Giudicava le liti, organizzava la difesa, presiedeva le cerimonie e tramandava la carica in famiglia.
  Che uno di loro abbia vissuto qui è solo un’ipotesi.
  Di certo la casa ne sarebbe degna.

  Penserai che un suolo tanto visitato non possa più avere segreti.
  Ma nel 2023 una squadra stava aprendo un sentiero tra questa casa e il palazzo accanto, quando trovò un masso.
  Dietro c’era l’imbocco di una grotta.
  Sopra l’apertura qualcuno aveva fissato alla roccia una conchiglia, con lo stucco, ed era ancora lì.

  Le camere ti sarebbero arrivate più o meno al ginocchio.
  Gli archeologi lavorarono al caldo e al buio, in compagnia degli insetti.
  La grotta custodiva almeno otto persone, per lo più adulte, sepolte nel cuore della città.
  Con loro c’erano frammenti di ceramica, un piccolo mortaio e resti di tartarughe, barracuda e squalo tigre.
  Avevano vissuto accanto al mare, e il mare se lo portarono dietro.
  Per decenni i visitatori avevano passeggiato a pochi passi da lì.

  Prosegui verso l’edificio più alto, e fermati quando vedi il suo piccolo vicino, il Tempio del Dio Discendente.
background: >-
  All’arrivo degli spagnoli, lo Yucatán era diviso in molte province. Alcune erano governate da un
  halach uinic, che affidava le città a capi locali, detti batab. In altre il potere era dei batab
  stessi. Il nome di questo edificio è moderno, e non si sa chi lo abitasse.
architecture: >-
  La casa sorge su una piattaforma, con un ingresso formato da quattro colonne e un pilastro. La
  stanza sul retro ha un sacello contro la parete di fondo e una porta propria. La figura sotto la
  tettoia è un dio discendente, modellato in stucco.
significance: >-
  A Tulum si scava ancora. Nel 2024 gli archeologi hanno segnalato in questa casa una fossa a
  forma di bottiglia, l’unica del sito trovata in un interno. Pare che servisse a conservare il
  cibo prima di essere destinata a usi rituali, e potrebbe essere più antica della città che vedi.
facts:
  - La fossa interna è larga 2,48 metri e profonda 2,39.
  - Alcune ossa animali della grotta erano state trasformate in aghi, punteruoli e manici di ventaglio.
  - Dopo lo scavo, la grotta è stata ricoperta per conservarla.
  - Per gli archeologi la casa è la Struttura 25.
captions:
  halach-uinic-house-today.webp: Colonne e muri spezzati si alzano su una piattaforma di pietra, con una moderna tettoia di paglia al centro.
  halach-uinic-house-detail.webp: Ricostruzione artistica della grotta scoperta nel 2023, con la luce di una torcia che supera il masso e cade su ceramiche e conchiglie in una camera bassa.
