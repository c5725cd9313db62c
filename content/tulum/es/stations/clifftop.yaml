title: El acantilado y el cielo maya
narration: |
  Quédate bien lejos del borde y mira donde el mar se junta con el cielo.
  Para un astrónomo sin telescopio, esa línea limpia es un gran instrumento.
  Si vinieras cada amanecer, verías la salida del sol correrse despacio al norte hasta junio, y luego al sur hasta diciembre.
  Los mayas alinearon muchos edificios con el sol de ciertos días, lo que les ayudaba a programar siembras y fiestas.

  Ahora imagina que llegas una hora antes, a oscuras.
  Apenas sobre el agua flota una luz más brillante que cualquier estrella.
  Es Venus, y los observadores mayas conocían de memoria sus costumbres.
  Durante meses sale antes que el sol, y luego desaparece.
  Regresa al cielo del atardecer, se queda meses y se esfuma otra vez, unos ocho días.
  Hasta que una mañana está de vuelta, allá sobre el mar.
  El ciclo completo dura unos 584 días.

  Sabemos que lo midieron porque ese número está en uno de los poquísimos libros mayas que sobreviven, el Códice de Dresde.
  Con sus tablas, un sacerdote podía predecir el regreso del planeta muchos años antes.
  Tenía buenas razones para querer estar prevenido.
  Los dibujos junto a los números muestran a la estrella de la mañana como un guerrero que arroja lanzas, y debajo yacen sus víctimas.
  Lo más hermoso del cielo iba armado.

  Vuelve a la tierra y toma el sendero al sur, por la costa, hasta el Templo del Mar.
background: >-
  El Códice de Dresde es un libro maya pintado, procedente de Yucatán, que suele fecharse en el
  siglo XIII, cuando Tulum crecía. Cinco de sus páginas siguen a Venus a lo largo de cinco ciclos.
  Juntos suman 2920 días, exactamente ocho años de 365 días, tras los cuales el patrón casi se
  repite.
architecture: >-
  El arqueólogo Ivan Šprajc ha medido la orientación de edificios por todas las tierras bajas
  mayas. En esta costa encontró muchos que apuntan a los extremos de la Luna en el horizonte, a
  menudo junto a otros orientados al sol de los solsticios. Considera infundadas las ideas
  populares sobre alineaciones con los equinoccios.
significance: >-
  Para los mayas, la astronomía, la agricultura y la religión eran partes de un mismo saber. Quizá
  oigas hablar de rayos de sol que atraviesan las ventanas de Tulum en días especiales. Las
  versiones no coinciden en las fechas, y una alineación no demuestra por sí sola que los
  constructores la buscaran.
facts:
  - El Códice de Dresde divide cada ciclo de Venus en periodos de 236, 90, 250 y 8 días.
  - El culto a la Luna era especialmente importante en esta costa.
  - Desde el Castillo, Stephens vio deslizarse al pie del acantilado un pez al que le calculó de 8 a 10 pies, hasta 3 metros.
captions:
  clifftop-today.webp: Una escalera de madera baja desde lo alto del acantilado hasta la playa al pie del Castillo.
  clifftop-detail.webp: Recreación artística de un observador del cielo en el acantilado antes del amanecer, mientras Venus brilla sobre el mar.
