title: Templo de la Serie Inicial
narration: |
  Aquí tienes un edificio pequeño con un gran enigma.
  Busca el templo de un solo cuarto, justo al sur del Castillo.
  Cerca de él, Stephens y Catherwood hallaron los pedazos de una losa labrada, de las que llamamos estelas.
  Muestra a un señor con todas sus galas, rodeado de jeroglíficos, y entre ellos hay una fecha.

  Los mayas eran exactos con las fechas.
  Contaban cada día desde la creación del mundo actual, hace más de cinco mil años.
  Agrupaban los días en veintenas, luego en años, luego en veintenas de años, y así sucesivamente.
  A esto lo llamamos Cuenta Larga y, cuando abre una inscripción, Serie Inicial.
  Un punto valía uno, y una barra, cinco.
  Hasta había un signo para el cero.

  Haz la cuenta de esta piedra y llegarás al año 564.
  Y ahí está el enigma, porque es más de seiscientos años anterior a los edificios que te rodean.
  ¿Hubo aquí un pueblo más antiguo, del que casi nada queda?
  ¿O alguien acarreó la piedra desde otra ciudad, quizá Cobá, allá lejos en la selva?
  De ser así, ya era una antigüedad cuando llegó, y alguien pensó que bien valía tanto sudor.
  Después viajó aún más lejos, pues el Museo Británico de Londres la compró en 1924.

  Para más aritmética maya, sube por el sendero hacia el acantilado y el cielo maya.
background: >-
  El templo debe su nombre a la Estela 1, que lleva la fecha más antigua conocida en Tulum. A
  veces se cita como el año de fundación de la ciudad, pero una piedra que quizá fue trasladada no
  puede demostrarlo. La estela perteneció al arqueólogo Thomas Gann antes de llegar a Londres.
architecture: >-
  El templo es un solo cuarto pequeño en el lado sur del recinto del Castillo. La estela es una
  losa de caliza de alrededor de 1.8 metros de altura, tallada en bajorrelieve. El agua ha
  desgastado su superficie, y le faltan partes de la base.
significance: >-
  Las fechas de la Cuenta Larga permiten a los historiadores situar los sucesos mayas en el día
  exacto. El sistema cayó en desuso antes de la llegada de los españoles, sustituido por una
  cuenta más corta. Corría a la par de un calendario ritual de 260 días y de un año de 365, que
  volvían a coincidir cada 52 años.
facts:
  - Según el cálculo habitual, la Cuenta Larga empieza el 11 de agosto de 3114 a. C.
  - Las unidades de la Cuenta Larga duran 1, 20, 360, 7200 y 144 000 días.
  - El señor de la estela lleva el tocado del dios K’awiil y el faldellín del dios del maíz.
  - Los arqueólogos conocen el templo como Estructura 9.
captions:
  initial-series-temple-today.webp: El pequeño Templo de la Serie Inicial, de un solo cuarto, se alza sobre una plataforma baja.
  initial-series-temple-detail.webp: Recreación artística de la Estela 1, con un señor de pie entre columnas de glifos y numerales de puntos y barras.
