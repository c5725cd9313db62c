name: Tulum
region: Quintana Roo, México
tagline: La ciudad amurallada sobre el Caribe
description: >-
  Tulum fue una ciudad comercial maya, con una muralla por tres lados y un acantilado por el
  cuarto. Casi toda se construyó entre 1200 y 1450, y aún estaba habitada cuando pasaron los
  primeros barcos españoles. El recorrido cruza una puerta de la muralla y te lleva a un
  desembarcadero de canoas, a un dios que se lanza de cabeza y a un templo pintado con el que unos
  exploradores se toparon mientras cazaban pavos.
visitTips:
  - Calcula unas dos horas. Hay poca sombra, así que llega temprano y usa sombrero.
  - Lleva agua en una botella reutilizable. El parque que rodea las ruinas prohíbe los plásticos desechables.
  - Lleva audífonos y usa calzado adecuado para escalones irregulares.
  - No cruces las cuerdas ni te acerques al borde de los acantilados. Está prohibido subir o entrar a los edificios.
landmarks:
  entrance: Entrada
  watchtower: Torre de vigía
  northwest-house: Casa del Noroeste
  cenote-house: Casa del Cenote
  shrines: Adoratorios
  wind-temple: Dios del Viento
  cove: Caleta
  halach-uinic-house: Halach Uinic
  descending-god-temple: Dios Descendente
  columns-house: Columnas
  castillo: El Castillo
  frescoes-temple: Frescos
  chultun-house: Casa del Chultún
  funerary-platform: Plataforma funeraria
  initial-series-temple: Serie Inicial
  beach-stairs: Bajada a la playa
  sea-temple: Templo del Mar
  exit: Salida
imageCredit: Ilustración
credits:
  - Un modelo de IA escribió y tradujo los relatos y los textos a partir de las fuentes citadas.
  - Los relatos están narrados con voces sintéticas.
  - Las imágenes son ilustraciones dibujadas por un modelo de IA.
  - La ubicación de las estaciones, los edificios y los senderos es aproximada y no se ha comprobado en el sitio.
  - Ningún arqueólogo ha revisado todavía esta guía.
