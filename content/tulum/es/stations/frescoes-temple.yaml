title: Templo de los Frescos
narration: |
  Este edificio te está mirando.
  Busca el templo de dos pisos con cuatro gruesas columnas y observa, justo encima, las esquinas de la fachada.
  Espera un momento y aparece un ojo, luego una nariz ganchuda, una boca caída y un mentón.
  Cada esquina es el rostro de un dios anciano, quizá Itzamná, el creador, o Chaac, el de la lluvia.

  Stephens y Catherwood por poco se lo pierden.
  Ya habían empacado cuando su compañero, el doctor Cabot, se metió en la selva tras dos pavos silvestres.
  Al rato gritaba que había encontrado otro edificio.
  Había tantos árboles que Stephens, desde el Castillo, no veía ni doctor ni templo.
  Quería cuidar sus zapatos, y hubo que convencerlo de ir a ver.
  Como solo les quedaban dos tortillas, se fueron, y volvieron a la mañana siguiente para dibujarlo.

  Tras las columnas hay un adoratorio más antiguo y pequeño, con murales de alrededor de 1450.
  No puedes entrar, así que imagina figuras turquesa sobre un fondo oscuro como la noche.
  Unas serpientes se entrelazan entre flores, frutos y ofrendas.
  Una diosa carga a dos diminutos dioses de la lluvia.
  Se cree que es Ixchel, patrona de la luna, la medicina y los partos.
  La galería construida a su alrededor la ha protegido de más de cinco siglos de intemperie.

  En esa misma cacería de pavos apareció nuestra próxima estación, unos pasos tierra adentro: la Casa del Chultún.
background: >-
  Ningún otro edificio de Tulum conserva tanto de su decoración. Figuras de estuco ocupan tres
  nichos de la fachada, con un dios descendente en el del centro, y el templo superior tiene
  huellas de manos rojas. A menudo se dice que fue un observatorio, pero esta guía no encontró
  pruebas de ello.
architecture: >-
  El templo mira al oeste y mide unos 8.2 por 5.8 metros. Empezó como un solo cuarto abovedado con
  un altar. Más tarde se rodeó por tres lados con una galería, y parte de ella se rellenó después
  con piedra para soportar el peso de un nuevo cuarto en lo alto.
significance: >-
  Los murales muestran a dioses mayas de un modo cercano al de los códices de los mixtecos de
  Oaxaca, muy lejos hacia el oeste. Los especialistas lo llaman estilo Mixteca-Puebla. Su
  presencia aquí demuestra que los pintores de Tulum conocían el arte de regiones lejanas de
  México.
facts:
  - Una estela frente al templo lleva una fecha que se ha leído como 1263.
  - Ixchel tenía un famoso santuario en la cercana isla de Cozumel.
  - Este fue el único edificio en el que Stephens vio un cuarto construido justo encima de otro.
  - Los arqueólogos conocen el templo como Estructura 16.
captions:
  frescoes-temple-today.webp: El Templo de los Frescos, de dos pisos, tiene una hilera de columnas abajo y mascarones de estuco en las esquinas.
  frescoes-temple-detail.webp: Recreación artística del mural, en turquesa sobre fondo oscuro, con una diosa que carga a dos pequeños dioses de la lluvia.
  frescoes-temple-reconstruction.webp: Recreación artística del Templo de los Frescos, estucado y pintado, hacia 1450.
