name: Chichén Itzá
region: Yucatán, Mexique
tagline: La cité du serpent à plumes
description: >-
  Quatre escaliers gravissent la pyramide de Kukulcán, le serpent à plumes, haute de 30 mètres.
  Tout près s’étend le plus grand terrain de jeu de balle de Mésoamérique, long d’environ 166
  mètres. La cité est inscrite au patrimoine mondial depuis 1988.
