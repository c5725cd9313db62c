title: La Puerta Sur
narration: |
  Busca el estrecho pasaje que atraviesa la muralla, pero antes de cruzarlo, date la vuelta y contempla la ciudad.
  A finales del siglo XVI, tras la invasión española y las enfermedades que trajo, estas casas estaban vacías.
  Los visitantes suelen preguntar adónde se fueron los mayas.

  En 1847, cinco años después de irse Stephens, los mayas de Yucatán se alzaron por su tierra y su libertad.
  Esa lucha se llama Guerra de Castas, y en estas selvas duró más de cincuenta años.
  Los rebeldes obedecían a unas cruces santas que, según se decía, hablaban.
  En Tulum, la voz de las cruces la interpretaba una mujer, María Uicab, sacerdotisa y jefa militar, a quien llamaban la Reina de Tulum.
  Un escritor de aquel siglo contó que los aldeanos aún acudían con regularidad al Castillo.
  Allí, en el templo de sus antepasados, encendían velas de cera y quemaban copal.

  Así que la respuesta es que los mayas están aquí.
  Unos tres cuartos de millón de personas hablan en México la lengua maya de esta península, y millones más hablan lenguas hermanas.
  Quizá la oigas hoy, en el autobús o en el mercado.
  El saludo de todos los días es “Bix a beel”, que significa: ¿cómo está tu camino?

  El nuestro termina en esta puerta.
  Agacha la cabeza al pasar, como se ha hecho durante siglos.
  Gracias por caminar conmigo.
  Adiós, y que tengas buen camino.
background: >-
  La Guerra de Castas duró de 1847 a 1901. Las fuerzas mayas estuvieron cerca de tomar toda la
  península antes de verse obligadas a replegarse a las selvas del oriente. Allí los mayas se
  gobernaron a sí mismos, unidos por la fe en la Cruz Parlante, y Tulum se convirtió en uno de los
  centros de ese culto.
architecture: >-
  Esta es una de las dos puertas de la muralla sur, cada una de alrededor de 1.5 metros de ancho
  según la medición de Stephens. La muralla es tan gruesa que cada puerta es en realidad un pasaje
  corto, fácil de vigilar y de bloquear. La segunda torre de vigía se alza en el extremo de este
  tramo más alejado del mar.
significance: >-
  Tulum siguió siendo un lugar sagrado mucho después de quedar deshabitado. Hoy viven en México y
  Centroamérica unos siete millones de mayas, que hablan cerca de treinta lenguas. El maya
  yucateco tiene muchos hablantes, pero lo aprenden menos niños que antes.
facts:
  - El censo mexicano de 2020 registró 774 755 hablantes de maya yucateco.
  - A los seguidores de la Cruz Parlante se les llamaba cruzob, de la palabra española “cruz” y una terminación maya de plural.
  - La Institución Carnegie publicó en 1924 el estudio de Samuel Lothrop sobre las ruinas.
  - Si alguien te saluda con “Bix a beel”, responde “Ma’alob”, que significa “bien”.
captions:
  south-gate-today.webp: Una puerta estrecha, techada con piedra, atraviesa la gruesa muralla sur.
  south-gate-detail.webp: Recreación artística de velas y copal que arden ante una cruz de madera dentro del Castillo, en el siglo XIX.
