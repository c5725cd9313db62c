name: Uxmal
region: Yucatán, Messico
tagline: Mosaici di pietra sulle colline Puuc
description: >-
  Uxmal fu costruita soprattutto tra il 700 e il 1000, da maestranze che ne rivestirono i muri con
  mosaici di pietra intagliata. Il solo fregio del Palazzo del Governatore conta circa 20.000
  pezzi. Su tutto svetta la Piramide dell’Indovino.
