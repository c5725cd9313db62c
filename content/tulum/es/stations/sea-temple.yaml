title: Templo del Mar
narration: |
  Después del Castillo, aquí es fácil pasar de largo.
  Busca entre los arbustos, cerca del acantilado, un sencillo cuarto de piedra con una sola puerta.
  No llega a cinco metros de largo.
  Pero un pequeño edificio en este lugar, muy probablemente este, le resolvió una duda a Stephens.

  En otros cuartos de Tulum había visto huecos en lo alto de los muros y una capa de escombro en el piso.
  Sospechaba que hubo techos planos, pero todos se habían caído.
  Entonces entró agachado por una puerta, alzó la vista y encontró uno en su sitio.
  Cuatro vigas de madera iban de muro a muro.
  Las cruzaban palos más delgados, tan juntos que se tocaban, y encima había una gruesa capa de mortero y piedritas.
  De algún modo, esa madera había resistido la humedad, los insectos y las tormentas.

  Notó dos cosas más.
  A cada lado de la entrada había grandes caracoles marinos empotrados en el muro, para sujetar la puerta, pensó él.
  Y al fondo se alzaba un altar, con una tosca piedra triangular encima.
  La ciudad llevaba vacía unos doscientos cincuenta años, y la selva cubría sus calles.
  Pero aquella piedra parecía haberse usado no mucho antes.
  Stephens tomó nota y pasó a otra cosa.
  Al parecer, alguien todavía conocía el camino.

  Quédate con esa idea mientras sigues la muralla tierra adentro, hasta nuestra última estación, la Puerta Sur.
background: >-
  El nombre de Templo del Mar es moderno. Stephens describió un edificio sin nombre al filo del
  acantilado, hacia la esquina sureste de la muralla, y lo señaló en su plano por su techo de
  madera. Su posición coincide con la de este templo, aunque la identificación no es segura.
architecture: >-
  El cuarto que midió Stephens tenía unos 4.6 por 3 metros, y poco más de 2 metros de altura
  interior. Sus vigas principales tenían unos 15 centímetros de grosor, y los palos que las
  cruzaban, la mitad. El mortero se había extendido húmedo y había fraguado en una sola losa
  maciza.
significance: >-
  La arquitectura maya se conoce sobre todo por la bóveda de piedra, en parte porque los techos de
  madera casi nunca se conservan. Este explica por qué los palacios de Tulum están hoy a cielo
  abierto, mientras que sus templos abovedados siguen cubiertos. Al pudrirse las vigas, el techo
  entero se venía abajo.
facts:
  - En el pensamiento maya, el mar del oriente era el origen de las nubes de lluvia.
  - El caracol simbolizaba el mar, el aliento y el viento, y se tocaba como trompeta.
  - Los arqueólogos conocen el templo como Estructura 54.
captions:
  sea-temple-today.webp: El Templo del Mar, un cuarto de piedra pequeño y sencillo, se alza entre los matorrales del acantilado.
  sea-temple-detail.webp: Recreación artística de la entrada cubierta de maleza, tal como la encontró Stephens, con grandes caracoles a los lados y un altar dentro.
