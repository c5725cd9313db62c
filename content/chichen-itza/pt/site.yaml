name: Chichén Itzá
region: Yucatán, México
tagline: A cidade da serpente emplumada
description: >-
  Quatro escadarias sobem a pirâmide de Kukulcán, a serpente emplumada, que chega a 30 metros de
  altura. Ali perto fica o maior campo de jogo de bola da Mesoamérica, com cerca de 166 metros de
  comprimento. A cidade é Patrimônio Mundial desde 1988.
