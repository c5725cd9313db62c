name: Calakmul
region: Campeche, Messico
tagline: La capitale dei re del Serpente
description: >-
  Calakmul era la capitale del regno del Serpente, il grande rivale di Tikal. In questa foresta
  gli archeologi hanno censito 6750 strutture. La piramide principale supera i 45 metri di
  altezza.
