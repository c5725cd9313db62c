title: Casa del Cenote
narration: |
  Piensa en tu viaje a Tulum e intenta recordar si cruzaste algún río.
  Casi seguro que no.
  Aquí llueve mucho, pero el suelo es de caliza y bebe como una esponja.
  Los ríos corren por debajo, a oscuras, por cuevas inundadas, hasta llegar al mar.

  Ahora busca la casa de piedra cerca de la muralla norte y mira la roca que tiene debajo.
  Esa abertura oscura es un cenote.
  Aquí cedió el techo de una cueva, y se puede llegar al agua.
  La palabra es lo que los oídos españoles entendieron del nombre maya de estos pozos.
  Hay miles en la península, y los mayas se asentaron junto a ellos como otros pueblos a orillas de los ríos.

  Este quedaba dentro de la muralla, todo un alivio en caso de asedio.
  Cuando vino Stephens, aún pudo ver restos de los escalones que bajaban a su interior.
  Imagina que los bajas con un cántaro vacío, del resplandor a la frescura, y vuelves a subir con el cántaro lleno.
  El agua le supo algo salada, y su grupo prefirió beber del hueco de una roca cercana.

  Para los mayas, esos escalones llevaban también a otra parte.
  Un cenote era una puerta al inframundo, donde los muertos se reunían con sus dioses y antepasados.
  Así, la tarea diaria de ir por agua te llevaba al borde de otro mundo.

  Del agua pasamos al aire.
  Sigue la curva del sendero hasta el Templo del Dios del Viento.
background: >-
  La península de Yucatán es un antiguo fondo marino, formado en gran parte por coral y otras
  calizas de origen marino. Cuando bajó el nivel del mar, la lluvia se filtró por sus grietas y
  excavó cuevas. Algunos cenotes contienen agua dulce y salada, que se encuentran en un límite
  llamado haloclina.
architecture: >-
  La casa mide unos 11 por 10 metros y está cerca de la puerta noreste, con el cenote en una
  esquina. Se divide en dos cuartos principales y dos más pequeños. Sus techos ya se habían
  derrumbado cuando Stephens describió el edificio en 1842.
significance: >-
  Una fuente de agua dentro de la muralla debió de ser valiosa para una ciudad pensada para la
  defensa. Los cenotes eran también lugares ceremoniales. Una casa de mampostería justo al lado de
  este sugiere que el acceso importaba, aunque nadie sabe quién lo controlaba.
facts:
  - La palabra maya de la que viene “cenote” se escribe ts’onot o dzonot.
  - A veces los mayas ensanchaban la boca de las cuevas para llegar mejor al agua.
  - 'Chichén Itzá debe su nombre a un cenote: “en la boca del pozo de los itzaes”.'
  - Los arqueólogos conocen la casa como Estructura 35.
captions:
  cenote-house-today.webp: Una casa de piedra parcialmente en ruinas se asienta en un saliente de caliza, sobre la boca oscura de una cueva.
  cenote-house-detail.webp: Una recreación artística en corte muestra la casa, la roca caliza que tiene debajo y los escalones que bajan al agua.
