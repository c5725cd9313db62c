title: Casa del Chultún
narration: |
  Busca la casa larga y sin techo, entre tú y el Templo de los Frescos.
  Cuando Stephens logró entrar, crecían árboles en el piso.
  Se cree que la plataforma baja, justo al sur, fue un lugar de entierros.
  Pero la casa debe su nombre a algo que pasa inadvertido: un hoyo en el suelo.

  Un chultún es una cisterna maya, y se hace así.
  Abre en la caliza una boca más o menos del ancho de tus hombros.
  Atraviesa la capa dura hasta la roca más blanda, y cava hacia los lados hasta quedar de pie dentro de una botella gigante.
  Cubre las paredes de estuco para que retengan el agua.
  Sal y pavimenta el suelo alrededor del cuello, con una suave pendiente hacia dentro.
  Ponle una tapa de piedra y espera la temporada de lluvias.

  En Tulum, los arqueólogos conocen dos que al parecer captaban agua así.
  Con un cenote dentro de la muralla, bastaban pocos.
  Pero al otro lado de la península, en los cerros de Uxmal, el agua está a más de sesenta metros bajo tierra.
  Allí los mayas cavaron miles, y ciudades enteras pasaban la temporada seca con lluvia almacenada.
  A veces, antes de salir por última vez, el estucador modelaba una ranita en la pared.
  Luego el agua la cubría, y allí se quedaba, a oscuras.

  Regresa hacia el Castillo y dobla al sur, hasta el Templo de la Serie Inicial.
background: >-
  Probablemente fue el hogar de una familia de alto rango. Parece ser uno de los tres edificios
  con los que se topó el grupo de Stephens cuando estaba por irse de Tulum. Él registró una figura
  dañada sobre la entrada, y la casa es una de las seis construcciones de la ciudad en las que se
  conoce un dios descendente.
architecture: >-
  La casa mide unos 14 por 8 metros y se alza sobre una terraza de 1.8 metros de altura. Una
  escalera central lleva a una entrada con dos columnas. Dentro hay dos cuartos largos y
  paralelos, y otro más pequeño, donde Stephens vio un altar que, según creyó, servía para quemar
  copal.
significance: >-
  Almacenar la lluvia permitió a los mayas vivir donde no había ríos, lagos ni cenotes. Cada
  ciudad cavaba cisternas según su número de habitantes, así que contarlas da una pista sobre la
  población. Un chultún que ya no retenía el agua podía tener una segunda vida como almacén de
  maíz.
facts:
  - La casa está a unos 16 metros del Templo de los Frescos.
  - En otras partes de Yucatán, los chultunes grandes almacenaban 30 000 litros o más.
  - Algunas tapas tenían cuatro canales tallados para dejar pasar la lluvia.
  - Los arqueólogos conocen la casa como Estructura 20.
captions:
  chultun-house-today.webp: La Casa del Chultún, larga y sin techo, se alza junto a una plataforma funeraria baja.
  chultun-house-detail.webp: Una recreación artística en corte muestra cómo entra la lluvia en un chultún con forma de botella excavado en la roca.
