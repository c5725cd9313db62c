title: Casa del Halach Uinic
narration: |
  De espaldas al mar, busca la plataforma ancha con columnas rotas y techo de palma.
  El techo es moderno, y protege del sol y la lluvia a un dios de estuco.
  Halach Uinic significa hombre verdadero, y era el título de un gobernante maya.
  Resolvía pleitos, organizaba la defensa, presidía ceremonias y dejaba el cargo a su familia.
  Que alguno viviera aquí es una suposición.
  Grandeza no le falta a la casa.

  Pensarías que un suelo tan visitado ya no guarda secretos.
  Pero en 2023, un equipo abría un sendero entre esta casa y el palacio vecino cuando topó con una gran roca.
  Detrás estaba la boca de una cueva.
  Sobre la entrada, alguien había pegado con estuco un caracol marino a la roca, y allí seguía.

  El techo de las cámaras te llegaría más o menos a la rodilla.
  Los arqueólogos trabajaron con calor, a oscuras y en compañía de insectos.
  La cueva guardaba al menos a ocho personas, la mayoría adultas, sepultadas en plena ciudad.
  Con ellas había trozos de cerámica, un pequeño molcajete y restos de tortugas, barracuda y tiburón tigre.
  Habían vivido junto al mar, y se llevaron el mar consigo.
  Durante décadas, los visitantes habían paseado a unos pasos de allí.

  Sigue hacia el edificio más alto y detente cuando veas a su pequeño vecino, el Templo del Dios Descendente.
background: >-
  Cuando llegaron los españoles, Yucatán estaba dividido en muchas provincias. Algunas las
  gobernaba un halach uinic, que ponía al frente de los pueblos a jefes locales llamados batabes.
  En otras, el poder era de los propios batabes. El nombre de este edificio es moderno, y no se
  sabe quiénes lo ocuparon.
architecture: >-
  La casa se alza sobre una plataforma, con una entrada formada por cuatro columnas y un pilar. El
  cuarto trasero tiene un adoratorio contra el muro del fondo y cuenta con su propia puerta. La
  figura bajo el techo de palma es un dios descendente, modelado en estuco.
significance: >-
  Tulum se sigue excavando. En 2024, los arqueólogos dieron a conocer un depósito subterráneo en
  forma de botella dentro de esta casa, el único del sitio hallado en un interior. Al parecer
  sirvió para guardar alimentos antes de tener un uso ritual, y podría ser más antiguo que la
  ciudad que ves.
facts:
  - El depósito interior mide 2.48 metros de ancho y 2.39 de profundidad.
  - Algunos huesos de animales de la cueva se habían convertido en agujas, punzones y mangos de abanico.
  - Tras la excavación, la cueva se volvió a cubrir para conservarla.
  - Los arqueólogos conocen la casa como Estructura 25.
captions:
  halach-uinic-house-today.webp: Columnas y muros rotos se alzan sobre una plataforma de piedra, con un techo moderno de palma en el centro.
  halach-uinic-house-detail.webp: Recreación artística de la cueva hallada en 2023, con la luz de una linterna que pasa junto a la roca e ilumina cerámica y conchas en una cámara baja.
