title: Casa de las Columnas
narration: |
  Dale la espalda al mar y busca el edificio ancho, sin techo, con una hilera de columnas dentro.
  Fue una de las mayores residencias de Tulum, y suelen llamarla el Gran Palacio.
  Hoy es puro sol y piedra desnuda, y eso engaña mucho.
  Así que imaginemos una visita, con la familia todavía en casa.

  Primero, coloca vigas de madera sobre esas columnas y tiende encima un techo plano.
  Ahora imagina que entras por la puerta principal, del lado sur.
  Por un momento, después de tanta luz, no ves nada.
  Luego salen de la penumbra las columnas, seis, a lo largo de la sala principal.
  Nadie te ofrece una silla.
  Te sientas en un banco pegado al muro, que probablemente será tu cama si pasas aquí la noche.
  Quizá se hable del tiempo, o de una canoa que tarda en llegar de Honduras.
  Tal vez huela a incienso, porque la familia tiene su propio adoratorio en casa.

  Entonces algo se mueve en una ventanita, y la luz cambia.
  Es una cortina.
  Podemos casi asegurarlo, porque los anillos que sujetaban las cortinas siguen en los muros.
  Se perdió el techo, se perdió la tela, y también los nombres de quienes vivieron aquí.
  Pero sabemos que, en esta casa, alguien quiso una vez un poco de sombra, o de intimidad.

  Terminó la visita, así que sigue hasta tener enfrente El Castillo.
background: >-
  Algunos de los habitantes más importantes de Tulum vivían aquí, entre la Casa del Halach Uinic y
  el Templo de los Frescos. El recinto del Castillo quedaba a unos pasos. Los dos nombres del
  edificio son descripciones modernas de sus ruinas.
architecture: >-
  La casa se trazó primero en forma de L, y más tarde se le añadió un ala oeste. Una bóveda de
  piedra solo puede cubrir un espacio estrecho, como muestran los templos de la ciudad. Con
  columnas y madera, los constructores lograron salas lo bastante amplias para una reunión.
significance: >-
  Los templos muestran cómo rendía culto en público una ciudad, y esta casa, cómo vivían día a día
  sus familias principales. Bajo un mismo techo se sentaban, dormían y celebraban ceremonias
  religiosas. El ala añadida sugiere un hogar cuyas necesidades crecieron con el tiempo.
facts:
  - Las ventanas con anillos para cortinas están en el cuarto angosto del fondo.
  - Stephens también vio anillos de piedra en el Castillo, a ambos lados de una puerta interior.
  - Los arqueólogos conocen la casa como Estructura 21.
captions:
  columns-house-today.webp: Una hilera de columnas de piedra se alza dentro del amplio palacio sin techo.
  columns-house-detail.webp: Recreación artística del interior, con columnas bajo un techo de vigas, bancos a lo largo de los muros y cortinas colgadas de anillos.
  columns-house-reconstruction.webp: Recreación artística de la Casa de las Columnas, techada, estucada y pintada, hacia 1450.
