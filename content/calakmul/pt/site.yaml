name: Calakmul
region: Campeche, México
tagline: Sede dos reis da Serpente
description: >-
  Calakmul foi a sede do reino da Serpente, o grande rival de Tikal. Os arqueólogos já registraram
  6.750 estruturas nesta floresta. A pirâmide principal tem mais de 45 metros de altura.
