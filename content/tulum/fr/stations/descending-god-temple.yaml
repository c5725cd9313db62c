title: Temple du Dieu descendant
narration: |
  Par-dessus le muret, regardez vers l’édifice le plus haut, puis repérez le petit temple qui se dresse tout près, du côté de la crique.
  Il n’a qu’une seule porte, et l’on y monte par un escalier étroit.
  S’il vous paraît de travers, rassurez-vous, vos yeux vont très bien.
  Les murs penchent, la porte penche aussi, et il semble bien qu’on l’ait construit de cette façon.

  Juste au-dessus de la porte, il y a une niche, et dans cette niche, un personnage.
  On le distingue mal d’ici, alors laissez-moi vous le décrire.
  Il y a aussi une image sur votre téléphone, pour tout à l’heure.
  En haut, là où l’on attendrait une tête, il y a deux jambes écartées.
  Le visage, lui, se trouve tout en bas, sous une coiffe, et les mains tiennent quelque chose.
  Il plonge du ciel, la tête la première, et cela fait des siècles qu’il est sur le point d’arriver.

  On le retrouve sur au moins six édifices de Tulum, les gens d’ici connaissaient donc sûrement son nom.
  Mais ce nom, nous, nous l’avons perdu.
  Certains chercheurs voient en lui un dieu des abeilles, qui vient se poser sur une fleur.
  D’autres y voient la planète Vénus, ou le soleil couchant, ou encore la pluie qui tombe.
  Une autre théorie en fait le jeune dieu du maïs, avec des feuilles qui lui poussent sur la tête.
  Plusieurs de ces idées pourraient être vraies à la fois, car l’un des noms que les Mayas donnaient à Vénus, c’était l’étoile guêpe.
  Miel, lumière, pluie ou maïs : quel que soit votre choix, il semble apporter d’en haut quelque chose dont les gens avaient besoin.
  Gardez un œil sur les portes, car vous aurez l’occasion de le revoir.

  Quelques pas plus loin sur le chemin se trouve la maison des Colonnes.
background: >-
  Stephens a reconnu le personnage à l’envers, car il en avait déjà vu un à Sayil, de l’autre côté
  de la péninsule. Des peintures couvraient autrefois ce temple au-dedans comme au-dehors, et il
  les a trouvées presque effacées. Des restaurateurs veillent sur ce qu’il en reste, et la pièce
  est fermée aux visiteurs.
architecture: >-
  Les bâtisseurs ont comblé un temple plus ancien pour en faire un soubassement. La pièce voûtée
  qui le surmonte ne mesure que 3,7 mètres sur 2,1, avec une banquette à chaque extrémité. Sa
  porte très basse regarde l’ouest, et une petite fenêtre du mur oriental donne sur la mer.
significance: >-
  L’historien de l’art Arthur Miller a lu dans les peintures situées sous la fenêtre orientale des
  scènes de naissance et de renouveau, et il a rattaché le temple à Vénus, étoile du matin. Voilà
  qui conviendrait à une ville portant le nom de l’aube. Cela reste une interprétation parmi
  d’autres.
facts:
  - Le dieu maya des abeilles que l’on a proposé de reconnaître ici est Ah Muzen Cab.
  - Karl Taube a avancé l’hypothèse du dieu du maïs en 1992.
  - Les restaurateurs ont imperméabilisé le toit avec un traitement traditionnel au savon et à l’alun.
  - Le temple, ou structure 5, se trouve à environ 12 mètres au nord du Castillo.
captions:
  descending-god-temple-today.webp: Le petit temple du Dieu descendant, tout penché, se dresse sur un haut soubassement à l’escalier étroit.
  descending-god-temple-detail.webp: Vue d’artiste du personnage de stuc qui plonge la tête la première dans sa niche, les jambes écartées vers le haut.
  descending-god-temple-reconstruction.webp: Vue d’artiste du temple du Dieu descendant, enduit et peint, vers 1450.
