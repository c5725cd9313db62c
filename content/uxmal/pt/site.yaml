name: Uxmal
region: Yucatán, México
tagline: Mosaicos de pedra nas colinas Puuc
description: >-
  Uxmal foi erguida principalmente entre os anos 700 e 1000, por construtores que cobriram suas
  paredes com mosaicos de pedra talhada. Só o friso do Palácio do Governador tem cerca de 20.000
  peças. Acima de tudo se ergue a Pirâmide do Adivinho.
