name: Palenque
region: Chiapas, Mexique
tagline: La cité du roi Pakal
description: >-
  Pakal a régné 68 ans sur Palenque, de 615 à 683. Le temple des Inscriptions fut bâti pour
  abriter sa tombe. Le roi y est resté caché jusqu’à ce que l’archéologue Alberto Ruz atteigne la
  chambre funéraire, en 1952.
