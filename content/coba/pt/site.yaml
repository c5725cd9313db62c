name: Cobá
region: Quintana Roo, México
tagline: Caminhos brancos pela floresta
description: >-
  Cobá cresceu em volta de dois lagos e ergueu a maior parte dos seus monumentos entre os anos 500
  e 900. Sua pirâmide Nohoch Mul tem cerca de 42 metros de altura. Uma de suas estradas de pedra
  segue por uns 100 quilômetros para o oeste, até a cidade de Yaxuná.
