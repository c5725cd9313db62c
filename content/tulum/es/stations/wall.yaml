title: La muralla y la torre de vigía
narration: |
  Busca la esquina donde la muralla dobla hacia el mar y alza la vista.
  Al cuartito cuadrado de arriba lo llaman torre de vigía.
  Desde aquí, la muralla recorre casi cuatrocientos metros al sur, hasta otra torre igual.
  De cada torre sigue hacia la costa.
  Ya van tres lados, y del cuarto se encarga el acantilado.
  Ahora fíjate en las piedras: toscas, planas y apiladas sin mortero.

  En 1842, el escritor estadounidense John Lloyd Stephens llegó aquí con un artista inglés, Frederick Catherwood.
  Hoy nos los encontraremos a menudo.
  Por todo Yucatán habían oído hablar de ciudades amuralladas, sin hallar una que los convenciera.
  Entonces un joven guía local los trajo por la selva, directo hasta aquí.
  La maleza era tan espesa que no podían tender su cordel, así que treparon y midieron por arriba, cortando espinas todo el día.

  En una torre hallaron algo que quizá no esperarías en un puesto de guardia: un altar.
  Puede que quien vigilaba allá arriba también rezara.
  La propia muralla parece haber tenido dos funciones.
  Frenaba a los enemigos y delimitaba un espacio sagrado, donde gobernantes y sacerdotes vivían apartados de los demás.

  Solo había cinco entradas, todas estrechas, y estás por cruzar una.
  Sigue el sendero, dobla la esquina y pasa la puerta, hasta la Casa del Noroeste.
background: >-
  Stephens y Catherwood empezaron a medir en el acantilado del sureste y dieron la vuelta hasta
  llegar de nuevo al mar. Los árboles ocultaban tanto la ciudad que solo descubrieron su trazo al
  dibujar el plano: un rectángulo, con el Castillo en el centro del lado que da al mar.
architecture: >-
  La muralla encierra un espacio de unos 380 por 170 metros. Tiene alrededor de 4 metros de altura
  y 6 de espesor, aunque las cifras publicadas varían. Dos puertas se abren al norte, dos al sur y
  una al oeste. Las torres ocupan las dos esquinas de tierra adentro, unos escalones por encima de
  la muralla.
significance: >-
  El recinto albergaba el centro de un asentamiento mucho mayor. Dentro se gobernaba y se
  celebraban las ceremonias, mientras que la gente de menor rango vivía fuera. Los vestigios que
  dejó se extienden varios kilómetros, así que el sendero exterior ya atraviesa parte de la
  antigua ciudad.
facts:
  - Según la medición de Stephens, la muralla entera tenía 2800 pies, unos 850 metros.
  - La torre del suroeste es un cuadrado de 3.7 metros por lado y tiene dos puertas.
  - En 1842 crecían agaves espinosos en lo alto de la muralla.
captions:
  wall-today.webp: Una pequeña torre de vigía cuadrada se alza en la esquina noroeste de la muralla de piedra gris.
  wall-detail.webp: Recreación artística de Tulum desde el aire, con tres tramos de muralla, cinco puertas, dos torres y el mar como cuarto lado.
