name: Chichén Itzá
region: Yucatán, México
tagline: La ciudad de la serpiente emplumada
description: >-
  Cuatro escalinatas suben por la pirámide de Kukulcán, la serpiente emplumada, que alcanza los 30
  metros de altura. Muy cerca está el juego de pelota más grande de Mesoamérica, de unos 166
  metros de largo. La ciudad es Patrimonio Mundial desde 1988.
