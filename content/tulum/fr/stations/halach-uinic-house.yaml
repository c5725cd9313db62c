title: Maison du Halach Uinic
narration: |
  Tournez le dos à la mer, et cherchez la large plateforme avec ses colonnes brisées et son toit de palmes.
  Ce toit, lui, est moderne, et il sert à protéger un dieu de stuc du soleil et de la pluie.
  Halach Uinic signifie « homme véritable », et c’était le titre que portait un souverain maya.
  C’est lui qui tranchait les litiges, organisait la défense, présidait les cérémonies, et transmettait sa charge au sein de sa famille.
  Quant à savoir si l’un d’eux a réellement vécu ici, ce n’est qu’une supposition.
  La maison, en tout cas, est bien assez imposante pour cela.

  On pourrait croire qu’un sol foulé par tant de visiteurs ne peut plus garder le moindre secret.
  Pourtant, en 2023, une équipe qui dégageait un nouveau chemin, entre cette maison et le palais voisin, est tombée sur un gros rocher.
  Et derrière ce rocher se cachait l’entrée d’une grotte.
  Au-dessus de l’ouverture, quelqu’un avait fixé un coquillage à la paroi avec du stuc, et il était toujours là.

  À l’intérieur, le plafond des chambres vous serait arrivé à peu près au genou.
  Les archéologues ont travaillé dans la chaleur et l’obscurité, avec les insectes pour compagnie.
  La grotte abritait au moins huit personnes, des adultes pour la plupart, inhumées en plein milieu de la ville.
  Près d’elles se trouvaient des fragments de poterie, un petit mortier, et des restes de tortues, de barracuda et de requin-tigre.
  Ces gens avaient vécu avec la mer, et ils ont emporté la mer avec eux.
  Pendant des décennies, les visiteurs étaient passés en flânant, à quelques pas de là seulement.

  Continuez vers l’édifice le plus haut, et arrêtez-vous quand vous verrez son petit voisin, le temple du Dieu descendant.
background: >-
  À l’arrivée des Espagnols, le Yucatán était divisé en de nombreuses provinces. Certaines étaient
  gouvernées par un halach uinic, qui plaçait à la tête des villes des chefs locaux, les batabs.
  Dans d’autres, les batabs exerçaient eux-mêmes le pouvoir. Le nom de ce bâtiment est moderne, et
  ses occupants sont inconnus.
architecture: >-
  La maison repose sur une plateforme, et son entrée est formée de quatre colonnes et d’un pilier.
  La pièce arrière abrite un sanctuaire adossé au mur du fond et possède sa propre porte. La
  figure sous le toit de palmes est un dieu descendant, modelé en stuc.
significance: >-
  Les fouilles se poursuivent à Tulum. En 2024, des archéologues ont signalé dans cette maison une
  fosse en forme de bouteille, la seule du site découverte à l’intérieur d’un bâtiment. Elle
  semble avoir servi à conserver des aliments avant de recevoir un usage rituel, et elle pourrait
  être plus ancienne que la ville que vous voyez.
facts:
  - La fosse intérieure mesure 2,48 mètres de large et 2,39 mètres de profondeur.
  - Certains os d’animaux de la grotte avaient été façonnés en aiguilles, en poinçons et en manches d’éventail.
  - Après les fouilles, la grotte a été refermée pour être préservée.
  - Pour les archéologues, cette maison est la structure 25.
captions:
  halach-uinic-house-today.webp: Des colonnes et des murs brisés se dressent sur une plateforme de pierre, dont un abri moderne en palmes couvre le centre.
  halach-uinic-house-detail.webp: 'Vue d’artiste de la grotte découverte en 2023 : derrière le rocher, la lumière d’une torche éclaire poteries et coquillage dans une chambre basse.'
