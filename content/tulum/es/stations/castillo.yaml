title: El Castillo
narration: |
  Mira hacia el mar y sube con la vista la gran escalinata.
  Este es El Castillo, aunque el edificio de arriba es un templo.
  Las dos columnas de su entrada parecen lisas desde aquí, pero son serpientes.
  Sobre ellas, un nicho guarda los restos de otro dios descendente.
  Ahora mira las alas más bajas, a cada lado.
  Son los extremos de un edificio anterior, cuyo centro quedó sepultado bajo el nuevo.

  Stephens y Catherwood hallaron esos escalones cubiertos de árboles.
  Sus marineros abrieron paso hasta arriba, y los viajeros colgaron sus hamacas en el templo y se instalaron.
  Lamentaron que las puertas dieran a tierra, de espaldas al paisaje.
  Esa noche llegó una tormenta del mar, y concluyeron que los constructores sabían lo que hacían.
  Los mosquitos tardaron tres noches en echarlos.

  El muro que da al mar es ciego, salvo por dos pequeñas aberturas con su propia historia.
  Frente a la costa hay un arrecife de coral capaz de destrozar una canoa en la oscuridad.
  Supón que enciendes un fuego en el templo.
  El muro es tan grueso que un remero solo vería ambas luces al alinearse con ellas, y esa línea podría guiarlo por un paso del arrecife.
  En los años ochenta, unos investigadores pidieron prestado un cayuco para probarlo.
  Sigue sin demostrarse que los mayas tuvieran un faro.
  Para Stephens, los huecos solo dejaban entrar la brisa.

  Ahora ve tierra adentro, hacia el Templo de los Frescos.
background: >-
  El Castillo preside un recinto interior de doce estructuras, separado de la ciudad por un muro
  bajo. Su patio era un espacio de ceremonias públicas y danzas. Si los navegantes españoles de
  1518 en verdad vieron Tulum, esta fue probablemente la alta torre que describieron.
architecture: >-
  El edificio creció por etapas hasta alcanzar unos 30 metros de ancho y 12 de altura, de los
  cuales 7.5 corresponden a la plataforma. El templo tiene dos cuartos abovedados con bancos a lo
  largo de los muros, y mascarones de estuco en las esquinas del friso. Dos pequeños adoratorios
  flanquean el pie de la escalinata.
significance: >-
  Es el edificio más alto de Tulum, y sus constructores aprovecharon el acantilado para hacerlo
  más alto aún. Domina tanto la ciudad como el agua, y se ve desde muy lejos mar adentro. Con
  fuegos o sin ellos, debió de ser un punto de referencia para las canoas.
facts:
  - La escalinata mide unos 9 metros de ancho, y Stephens contó 24 escalones.
  - Stephens encontró huellas de manos rojas en los muros interiores del templo.
  - Catherwood dibujó el Castillo con una mano en el bolsillo, para salvarla de los mosquitos, y los pantalones amarrados a las piernas contra las hormigas.
  - La idea del faro la propuso Michael Creamer.
captions:
  castillo-today.webp: Vista desde tierra, una escalinata ancha y empinada sube por el Castillo hasta un templo con tres vanos.
  castillo-detail.webp: Recreación artística de la idea no demostrada del faro, con dos diminutas aberturas iluminadas al anochecer en el muro del Castillo que da al mar.
  castillo-reconstruction.webp: Recreación artística del Castillo, estucado y pintado, hacia 1450.
