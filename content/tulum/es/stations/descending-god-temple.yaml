title: Templo del Dios Descendente
narration: |
  Mira por encima del muro bajo, hacia el edificio más alto, y busca el pequeño templo vecino, del lado de la caleta.
  Tiene una sola puerta y una escalera angosta.
  Si lo ves torcido, no es tu vista.
  Los muros se inclinan, la puerta también, y parece que así lo construyeron.

  Justo sobre la puerta hay un nicho con una figura.
  Desde aquí cuesta distinguirla, así que te la describo.
  También tienes una imagen en el teléfono, para después.
  Arriba, donde esperarías una cabeza, hay dos piernas abiertas.
  La cara está abajo, con un tocado, y las manos sostienen algo.
  Se lanza de cabeza desde el cielo, y lleva siglos a punto de llegar.

  Aparece en al menos seis edificios de Tulum, así que aquí seguro sabían su nombre.
  Nosotros lo hemos perdido.
  Algunos estudiosos ven a un dios de las abejas que baja a posarse en una flor.
  Otros, al planeta Venus, el sol poniente o la lluvia que cae.
  Según otra teoría, es el joven dios del maíz, con hojas que le brotan de la cabeza.
  Más de una podría ser cierta, pues un nombre maya de Venus era la estrella avispa.
  Miel, luz, lluvia y maíz: elijas lo que elijas, parece traer algo que la gente necesitaba.
  No pierdas de vista las puertas, porque volverás a verlo.

  Unos pasos más adelante está la Casa de las Columnas.
background: >-
  Stephens reconoció la figura invertida porque ya había visto otra en Sayil, al otro lado de la
  península. Este templo estuvo cubierto de murales por dentro y por fuera, y él los encontró casi
  borrados. Los restauradores cuidan lo que queda, y el cuarto está cerrado al público.
architecture: >-
  Los constructores rellenaron un templo anterior y lo usaron como basamento. El cuarto abovedado
  de arriba mide apenas 3.7 por 2.1 metros y tiene un banco en cada extremo. Su puerta, muy baja,
  mira al oeste, y una ventanita en el muro este da al mar.
significance: >-
  El historiador del arte Arthur Miller interpretó las pinturas bajo la ventana este como escenas
  de nacimiento y renovación, y relacionó el templo con Venus como estrella de la mañana. Eso
  encajaría con una ciudad que lleva el nombre del amanecer. No deja de ser una interpretación
  entre varias.
facts:
  - El dios maya de las abejas con el que se ha propuesto identificar la figura es Ah Muzen Cab.
  - Karl Taube propuso en 1992 que se trata del dios del maíz.
  - Los restauradores han impermeabilizado el techo con un tratamiento tradicional de jabón y alumbre.
  - El templo, la Estructura 5, está unos 12 metros al norte del Castillo.
captions:
  descending-god-temple-today.webp: El pequeño e inclinado Templo del Dios Descendente se alza sobre un basamento alto con una escalera angosta.
  descending-god-temple-detail.webp: Recreación artística de la figura de estuco que se lanza de cabeza en su nicho, con las piernas abiertas en lo alto.
  descending-god-temple-reconstruction.webp: Recreación artística del Templo del Dios Descendente, estucado y pintado, hacia 1450.
