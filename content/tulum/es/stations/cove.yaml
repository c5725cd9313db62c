title: La Caleta
narration: |
  Mira allá abajo, donde la roca se abre y una lengua de arena entra desde el mar.
  Entre estos acantilados, aquí es donde resulta fácil desembarcar.
  Bien pudo ser el puerto de Tulum, y la razón de que exista la ciudad.

  Sabemos qué embarcación imaginar porque un muchacho de trece años vio una, y más tarde la describió.
  Se llamaba Hernando, y su padre era Cristóbal Colón.
  En 1502, frente a Honduras, encontraron una canoa de comerciantes, muy probablemente maya.
  Era larga como una galera, de más de dos metros de ancho, y tallada en un solo tronco.
  La movían veinticinco remeros.
  En el centro, bajo un toldo de palma, iban mujeres y niños, con la carga amontonada alrededor.

  Los españoles tomaron la canoa y revisaron la mercancía, sin que nadie a bordo se resistiera.
  Entonces se derramaron unos granitos oscuros, y los comerciantes olvidaron el miedo.
  Se lanzaron a recogerlos, contó Hernando, como si se les hubieran caído los ojos.
  Eran de cacao, la semilla que nos da el chocolate.
  Aquí todos sabían lo que valían.

  Ahora imagina una canoa así deslizándose hasta esta arena.
  Descarga el cacao, el algodón, los cascabeles de cobre, el jade y el negro vidrio volcánico de las montañas de Guatemala.
  Alguien se hizo rico con todo eso.
  Camina tierra adentro para conocer a un buen candidato, en la Casa del Halach Uinic.
background: >-
  Esta pequeña ensenada se conoce simplemente como La Caleta. Es posible que de ella zarparan
  pescadores, además de comerciantes. Tulum tenía rutas por tierra y por mar, y entre los
  hallazgos de la ciudad hay pedernal y cerámica de Yucatán, junto con jade y obsidiana de
  Guatemala.
architecture: >-
  El desembarcadero es natural: una abertura arenosa en un acantilado de caliza. Los edificios
  sagrados de la ciudad lo flanquean de cerca, con el Templo del Dios del Viento en el promontorio
  norte y el recinto del Castillo al sur. Quien desembarcaba aquí ya estaba dentro de la muralla.
significance: >-
  Los mayas no tenían animales de carga, así que por tierra las mercancías viajaban sobre espaldas
  humanas. Una canoa grande podía llevar mucho más. El comercio marítimo unía las ciudades de esta
  costa con Honduras y el golfo de México, y con la carga podían viajar estilos artísticos y
  formas de culto.
facts:
  - La caleta se ha cerrado al público para proteger la anidación de las tortugas marinas.
  - Colón encontró la canoa en la isla de Guanaja, durante su cuarto y último viaje.
  - Hernando comparó el toldo de la canoa con el de una góndola veneciana.
captions:
  cove-today.webp: Huellas de tortuga cruzan la arena clara de una pequeña caleta entre acantilados de caliza.
  cove-detail.webp: Recreación artística de unos remeros que entran en la caleta con una canoa cargada de mercancías.
