name: Uxmal
region: Yucatán, México
tagline: Mosaicos de piedra en la sierra del Puuc
description: >-
  Uxmal se levantó sobre todo entre los años 700 y 1000, y sus constructores cubrieron los muros
  con mosaicos de piedra labrada. Tan solo el friso del Palacio del Gobernador tiene unas 20 000
  piezas. Por encima de todo se alza la Pirámide del Adivino.
