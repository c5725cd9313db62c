name: Calakmul
region: Campeche, México
tagline: Sede de los reyes de la Serpiente
description: >-
  Calakmul fue la sede del reino de la Serpiente, el gran rival de Tikal. Los arqueólogos han
  registrado 6750 estructuras en esta selva. La pirámide principal supera los 45 metros de altura.
