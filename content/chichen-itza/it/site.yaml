name: Chichén Itzá
region: Yucatán, Messico
tagline: La città del serpente piumato
description: >-
  Quattro scalinate salgono sulla piramide di Kukulcán, il serpente piumato, alta 30 metri. Poco
  lontano si trova il più grande campo per il gioco della palla della Mesoamerica, lungo circa 166
  metri. La città è Patrimonio dell’umanità dal 1988.
