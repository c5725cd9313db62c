title: Casa del Noroeste
narration: |
  Ya estás en la ciudad, y lo primero que te recibe es un hogar.
  Busca el edificio bajo y sin techo, cerca de la puerta.
  Sus muros y columnas de piedra sugieren una familia de cierto rango.
  Muchos, incluso dentro de la muralla, vivían en casas de palos y palma, sobre plataformas bajas.
  Las casas se pudrieron hace mucho, pero al caminar verás sus plataformas entre el pasto.

  Reconstruyamos una por un momento, en una mañana de hace seiscientos años.
  Por el techo de palma escapa el humo de un fogón de tres piedras.
  Arrodillada ante una losa, una mujer muele el maíz que hirvió con un poco de cal.
  Ese mismo roce de piedra se oye en todas las casas vecinas.
  La masa será tamales o tortillas, para comer con frijoles, calabaza y chile.

  El maíz importaba tanto que los mayas del altiplano guatemalteco contaron esta historia en un libro, el Popol Vuh.
  Los dioses querían criaturas que les hablaran y los honraran.
  Hicieron gente de lodo, y se deshizo.
  Probaron con madera, pero aquella gente olvidó a sus creadores, y hasta sus propias ollas se le rebelaron.
  Los sobrevivientes huyeron a los árboles y se volvieron monos.
  Al final, los dioses probaron con masa de maíz, y esa gente somos nosotros.

  Toda cocina necesita agua, así que toma el sendero hacia el mar, hasta la Casa del Cenote.
background: >-
  Esta casa debe su nombre solo a su posición en el recinto, y nadie sabe quién la habitó. El
  espacio dentro de la muralla se reservaba a la gente de rango. Incluso las sencillas plataformas
  cercanas sostenían las viviendas de familias lo bastante importantes como para vivir junto a los
  templos.
architecture: >-
  El edificio se parece a la Casa del Chultún, que verás más adelante y que tiene un basamento
  elevado y una entrada dividida por columnas. Algunas plataformas de viviendas parecen
  inclinadas. Dentro de la muralla, el terreno se hunde como un cuenco poco profundo, y muchas se
  construyeron en sus pendientes.
significance: >-
  La casa maya era también un pequeño modelo del universo. Las inscripciones cuentan que los
  dioses dieron comienzo al mundo actual colocando tres piedras, que suelen interpretarse como un
  fogón. La tradición maya ve además las tres piedras del fogón entre las estrellas de Orión, y la
  nebulosa que queda en medio es el fuego.
facts:
  - La cocción del maíz con cal, llamada nixtamalización, desprende la cascarilla y hace más nutritivo el grano.
  - La losa para moler se llama metate, y la piedra con que se muele, mano.
  - Es posible que las tortillas llegaran tarde al mundo maya, desde otras regiones de México.
  - Los arqueólogos conocen la casa como Estructura 34.
captions:
  northwest-house-today.webp: Una casa de piedra baja, sin techo y con dos columnas, se alza justo al pasar la puerta noroeste.
  northwest-house-detail.webp: Recreación artística de un hogar maya, con casas de palos y palma sobre plataformas bajas, maíz, un fogón y un metate.
