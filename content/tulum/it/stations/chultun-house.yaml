title: Casa del Chultun
narration: |
  Trova la casa lunga e senza tetto, fra te e il Tempio degli Affreschi.
  Quando Stephens riuscì a entrarci, dal pavimento spuntavano alberi.
  Si pensa che la bassa piattaforma appena a sud fosse un luogo di sepoltura.
  Ma la casa deve il nome a qualcosa che sfugge facilmente: un buco nel terreno.

  Un chultun è una cisterna maya, ed ecco come si fa.
  Apri nel calcare un foro largo più o meno come le tue spalle.
  Scava la crosta dura fino alla roccia più tenera, poi allarga, finché non ti ritrovi in piedi dentro una bottiglia gigante.
  Stendi l’intonaco sulle pareti, perché tengano l’acqua.
  Esci e pavimenta il terreno intorno al collo, in lieve pendenza verso il foro.
  Metti un coperchio di pietra, e aspetta la stagione delle piogge.

  A Tulum gli archeologi ne conoscono due che sembrano aver raccolto l’acqua così.
  Con un cenote dentro le mura, ne bastavano pochi.
  Ma dall’altra parte della penisola, sulle colline di Uxmal, la falda è a più di sessanta metri di profondità.
  Là i Maya ne scavarono migliaia, e intere città superavano la stagione secca con la pioggia messa da parte.
  A volte, prima di uscire per l’ultima volta, lo stuccatore modellava sulla parete una piccola rana.
  Poi l’acqua la copriva, e lei restava lì, al buio.

  Torna in direzione del Castillo e piega a sud, verso il Tempio della Serie Iniziale.
background: >-
  Era probabilmente la dimora di una famiglia di alto rango. Sembra essere uno dei tre edifici in
  cui il gruppo di Stephens si imbatté quando stava per lasciare Tulum. Lui annotò una figura
  danneggiata sopra l’ingresso, e la casa è uno dei sei edifici della città in cui è attestato un
  dio discendente.
architecture: >-
  La casa misura circa 14 metri per 8 e sorge su una terrazza alta 1,8 metri. Una scala centrale
  porta a un ingresso con due colonne. All’interno ci sono due lunghe stanze parallele e una più
  piccola, dove Stephens vide un altare che secondo lui serviva a bruciare il copale.
significance: >-
  Conservare la pioggia permise ai Maya di vivere dove non c’erano fiumi, laghi o cenote. Le città
  scavavano cisterne in proporzione agli abitanti, perciò contarle dà un indizio sulla
  popolazione. Un chultun che non teneva più l’acqua poteva avere una seconda vita come deposito
  di mais.
facts:
  - La casa sorge a circa 16 metri dal Tempio degli Affreschi.
  - Altrove nello Yucatán, i grandi chultun contenevano 30.000 litri o più.
  - In alcuni coperchi erano incisi quattro canali per lasciar passare la pioggia.
  - Per gli archeologi la casa è la Struttura 20.
captions:
  chultun-house-today.webp: La Casa del Chultun, lunga e senza tetto, sorge accanto a una bassa piattaforma funeraria.
  chultun-house-detail.webp: Una ricostruzione artistica in sezione mostra la pioggia che scorre in un chultun a forma di bottiglia scavato nella roccia.
