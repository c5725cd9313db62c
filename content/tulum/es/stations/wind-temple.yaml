title: Templo del Dios del Viento
narration: |
  Antes de mirar nada, siente de dónde sopla el viento.
  Ahora busca el pequeño templo solitario sobre el promontorio y fíjate en lo que lo sostiene.
  El cuarto es cuadrado, pero su base es redondeada, en una ciudad donde casi todo tiene esquinas.

  Esa curva le dio su nombre moderno.
  En el centro de México, los templos redondos eran del dios del viento, Ehécatl, una forma de la serpiente emplumada que los mayas llamaban Kukulcán.
  Contaban los aztecas que el sol recién nacido quedó inmóvil en el cielo, hasta que él lo echó a andar de un soplo.
  También les barría el camino a los dioses de la lluvia.
  Si has sentido la ráfaga que anuncia un aguacero tropical, ya sabes por qué.
  Quizá oigas que este templo silbaba para avisar de los huracanes.
  Es una buena historia, que sigue esperando pruebas.

  Ahora busca, justo al norte del templo, una hilera de cajas de piedra.
  También son templos, en miniatura, con puertas por las que ningún adulto pasaría.
  Los mayas levantaron adoratorios así por toda esta costa.
  Los fieles se quedaban fuera, y probablemente metían la mano para dejar comida o un trozo humeante de copal, la resina de un árbol.
  Unos arqueólogos creen que pedían lluvia y cosechas; otros, que honraban a sus antepasados.
  Fuera para quien fuera el humo, el viento se lo entregaba.

  Nuestra próxima estación, junto a este promontorio, es la Caleta.
background: >-
  El Instituto Nacional de Antropología e Historia de México llama Grupo Kukulcán a este conjunto
  de edificios. El vínculo con el dios del viento se apoya en la forma del basamento, por
  comparación con los templos redondos de otros lugares. No se sabe cómo lo llamaban los
  habitantes de Tulum.
architecture: >-
  El templo es un solo cuarto abovedado con una puerta, que mira al norte. Por ese mismo lado sube
  la escalera del basamento, y dos molduras rodean la parte alta de los muros. Dentro se hallaron
  los restos de un pequeño altar, y en el techo, vestigios de esculturas.
significance: >-
  Los adoratorios en miniatura son un rasgo del estilo Costa Oriental en los últimos siglos antes
  de la invasión española. Aparecen tanto en recintos públicos como en conjuntos familiares. En
  Cobá se colocaron en la cima de pirámides que ya tenían siglos de antigüedad.
facts:
  - Los artistas aztecas representaban al dios del viento con una máscara roja en forma de pico.
  - En algunos mitos, el dios del viento también dio a los humanos la capacidad de amar.
  - El templo es la Estructura 45, y los adoratorios, las Estructuras 39 a 44.
captions:
  wind-temple-today.webp: El pequeño Templo del Dios del Viento se alza sobre su base redonda, en un promontorio rocoso frente al mar.
  wind-temple-detail.webp: Recreación artística de tres adoratorios en miniatura, con ofrendas a sus puertas y humo de copal que se eleva.
