title: La Porta Sud
narration: |
  Trova lo stretto passaggio nelle mura, ma prima di imboccarlo voltati a guardare la città.
  Alla fine del Cinquecento, dopo l’invasione spagnola e le malattie che portò con sé, queste case erano vuote.
  I visitatori chiedono spesso dove siano finiti i Maya.

  Nel 1847, cinque anni dopo la partenza di Stephens, i Maya dello Yucatán insorsero per la loro terra e la loro libertà.
  Quella lotta si chiama Guerra delle Caste, e in queste foreste durò più di cinquant’anni.
  I ribelli prendevano ordini da croci sacre che, si diceva, parlavano.
  A Tulum la voce delle croci era interpretata da una donna, María Uicab, sacerdotessa e comandante, detta la Regina di Tulum.
  Uno scrittore di quel secolo riferì che la gente dei villaggi veniva ancora regolarmente al Castillo.
  Lì, nel tempio degli antenati, accendeva candele di cera e bruciava copale.

  La risposta, dunque, è che i Maya sono qui.
  In Messico circa tre quarti di milione di persone parlano la lingua maya di questa penisola, e altri milioni parlano lingue sorelle.
  Potresti sentirla oggi, in autobus o al mercato.
  Il saluto di ogni giorno è «Bix a beel», che significa: com’è la tua strada?

  La nostra finisce a questa porta.
  Abbassa la testa mentre passi, come si fa da secoli.
  Grazie di aver camminato con me.
  Arrivederci, e buona strada.
background: >-
  La Guerra delle Caste durò dal 1847 al 1901. Le forze maya furono vicine a conquistare l’intera
  penisola, prima di essere respinte nelle foreste orientali. Lì i Maya si governarono da soli,
  uniti dalla fede nella Croce Parlante, e Tulum divenne uno dei centri di quel culto.
architecture: >-
  Questa è una delle due porte delle mura meridionali, larghe ciascuna circa 1,5 metri secondo le
  misure di Stephens. La cinta è così spessa che ogni porta è in realtà un breve corridoio, facile
  da sorvegliare e da sbarrare. La seconda torre di guardia sorge all’estremità di questo tratto
  più lontana dal mare.
significance: >-
  Tulum rimase un luogo sacro molto dopo aver smesso di essere abitata. Oggi in Messico e in
  America Centrale vivono circa sette milioni di Maya, che parlano una trentina di lingue. Il maya
  yucateco è molto diffuso, ma i bambini che lo imparano sono meno di un tempo.
facts:
  - Il censimento messicano del 2020 ha contato 774.755 parlanti di maya yucateco.
  - I seguaci della Croce Parlante erano detti cruzob, dalla parola spagnola per «croce» e da una desinenza maya del plurale.
  - La Carnegie Institution pubblicò nel 1924 lo studio di Samuel Lothrop sulle rovine.
  - Se qualcuno ti saluta con «Bix a beel», rispondi «Ma’alob», che significa «bene».
captions:
  south-gate-today.webp: Una porta stretta, coperta di pietra, attraversa le spesse mura meridionali.
  south-gate-detail.webp: Ricostruzione artistica di candele e copale che ardono davanti a una croce di legno dentro il Castillo, nell’Ottocento.
