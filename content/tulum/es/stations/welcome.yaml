title: Bienvenidos a la Ciudad del Amanecer
narration: |
  En 1518, unos barcos españoles bajaban por esta costa.
  Al atardecer pasaron ante un pueblo tan grande que Sevilla, escribió un testigo, no parecería mayor ni mejor.
  Tenía una torre altísima.
  En la orilla, una multitud subía y bajaba dos banderas, llamando a los forasteros.
  Los barcos siguieron de largo.

  Aquel pueblo era probablemente este, y hoy tú sí vas a entrar.
  Te doy la bienvenida a Tulum.
  Busca entre los árboles, junto al sendero, un largo terraplén de piedra gris.
  Es la muralla, y eso mismo significa la palabra Tulum.
  Al parecer, sus habitantes llamaban a la ciudad Zamá, amanecer, porque mira al sol naciente.
  Eran mayas, y construyeron casi todo lo que verás entre 1200 y 1450.
  Para entonces, muchas ciudades mayas de las selvas del sur llevaban siglos vacías, mientras en esta costa bullía el comercio.

  Nuestro recorrido tiene dieciséis estaciones en poco más de un kilómetro.
  Cada relato empieza por sí solo cuando llegas, así que puedes dejar el teléfono en el bolsillo.
  Cuando oigas mi voz, detente, busca sombra y escucha hasta el final antes de seguir.
  Te robaré menos de dos minutos y luego te diré adónde ir.
  Por favor, no cruces las cuerdas, y deja que solo trepen las iguanas.
  Ahora sigue el sendero al norte, por fuera de la ciudad, hasta la próxima estación: la muralla y la torre de vigía.
background: >-
  Tulum pertenece al Posclásico Tardío, el último periodo de la historia maya antes de la invasión
  española. Para entonces, los agricultores mayas llevaban bastante más de dos mil años viviendo
  en aldeas. La ciudad sobrevivió algunas décadas a las primeras expediciones españolas, y a
  finales del siglo XVI ya estaba vacía.
architecture: >-
  Los edificios siguen el estilo Costa Oriental de la península de Yucatán. Fíjate en las
  plataformas bajas, las puertas estrechas, los muros inclinados hacia afuera y las dos molduras
  bajo el techo. Las entradas más anchas están divididas por columnas. Buena parte de la piedra
  tosca que ves estuvo oculta bajo estuco y pintura.
significance: >-
  Suele decirse que la civilización maya terminó hacia el año 900, cuando se abandonaron muchas
  ciudades del sur. La mayor parte de Tulum se construyó al menos tres siglos después. Sus
  templos, sus murales y sus bienes importados muestran cómo era ya la vida maya cuando los
  europeos la vieron por primera vez.
facts:
  - La ciudad se alza sobre un acantilado de piedra caliza de unos 12 metros de altura.
  - Juan de Grijalva encabezó la expedición de 1518, y Juan Díaz escribió su crónica.
  - Los terrenos que rodean las ruinas son parque nacional desde 1981.
  - 'Sacbé, el nombre de esta guía, significa “camino blanco”: una calzada maya elevada y pavimentada.'
captions:
  welcome-today.webp: Un sendero blanco corre a la sombra de los árboles por fuera de la muralla oeste, donde una iguana descansa sobre las piedras.
  welcome-detail.webp: Recreación artística de la ciudad pintada sobre su acantilado al amanecer, con un barco español de 1518 frente a la costa.
