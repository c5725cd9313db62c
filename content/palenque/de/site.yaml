name: Palenque
region: Chiapas, Mexiko
tagline: Die Stadt des Königs Pakal
description: >-
  Pakal herrschte 68 Jahre lang über Palenque, von 615 bis 683. Der Tempel der Inschriften wurde
  für sein Grab erbaut. Dort lag er verborgen, bis der Archäologe Alberto Ruz 1952 zur Grabkammer
  vordrang.
