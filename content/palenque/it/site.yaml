name: Palenque
region: Chiapas, Messico
tagline: La città del re Pakal
description: >-
  Pakal regnò su Palenque per 68 anni, dal 615 al 683. Il Tempio delle Iscrizioni fu costruito per
  accogliere la sua tomba. Il re vi rimase nascosto finché l’archeologo Alberto Ruz raggiunse la
  camera funeraria, nel 1952.
