title: Maison des Colonnes
narration: |
  Tournez le dos à la mer, et repérez le large bâtiment sans toit, à l’intérieur duquel se dresse une rangée de colonnes.
  C’était l’une des plus vastes demeures de Tulum, et on l’appelle souvent le Grand Palais.
  Aujourd’hui, tout n’y est que soleil et pierre nue, ce qui en donne une idée très fausse.
  Alors, imaginons que nous y venons en visite, du temps où la famille était encore chez elle.

  Commencez par poser des poutres de bois au sommet de ces colonnes, puis, par-dessus, étendez un toit plat.
  Imaginez maintenant que vous franchissez la porte principale, du côté sud.
  Pendant un instant, après le grand soleil, vous ne voyez plus rien du tout.
  Puis les colonnes sortent de la pénombre, au nombre de six, sur toute la longueur de la grande salle.
  Ici, personne ne vous propose de chaise.
  Vous prenez place sur une banquette bâtie contre le mur, et si vous restez pour la nuit, ce sera sans doute votre lit.
  La conversation porte peut-être sur le temps qu’il fait, ou bien sur une pirogue qui tarde à revenir du Honduras.
  Il se peut que vous sentiez une odeur d’encens, car la famille a son propre sanctuaire dans la maison.

  Soudain, quelque chose bouge à une petite fenêtre, et la lumière change.
  C’est un rideau.
  Nous pouvons en être à peu près sûrs, car les anneaux qui tenaient les rideaux sont toujours là, dans les murs.
  Le toit a disparu, le tissu a disparu, tout comme les noms de tous ceux qui ont vécu ici.
  Et pourtant, nous savons que quelqu’un, dans cette maison, a un jour voulu un peu d’ombre, ou un peu d’intimité.

  Notre visite est terminée, alors continuez jusqu’à vous trouver devant El Castillo.
background: >-
  Quelques-uns des habitants les plus importants de Tulum vivaient ici, entre la maison du Halach
  Uinic et le temple des Fresques. L’enceinte du Castillo n’était qu’à quelques pas. Les deux noms
  du bâtiment sont des descriptions modernes de ses ruines.
architecture: >-
  La maison a d’abord été bâtie en forme de L, puis agrandie d’une aile à l’ouest. Une voûte de
  pierre ne peut couvrir qu’un espace étroit, comme le montrent les temples de la ville. Les
  colonnes et le bois permettaient de construire des salles assez larges pour une assemblée.
significance: >-
  Les temples montrent comment une ville célébrait son culte en public, et cette maison, comment
  ses grandes familles vivaient au quotidien. On s’asseyait, on dormait et on accomplissait les
  cérémonies religieuses sous le même toit. L’aile ajoutée évoque une maisonnée dont les besoins
  ont grandi avec le temps.
facts:
  - Les fenêtres munies d’anneaux à rideaux se trouvent dans la pièce étroite du fond.
  - Stephens a aussi remarqué des anneaux de pierre dans le Castillo, de part et d’autre d’une porte intérieure.
  - Pour les archéologues, cette maison est la structure 21.
captions:
  columns-house-today.webp: Une rangée de colonnes de pierre s’élève dans le vaste palais sans toit.
  columns-house-detail.webp: Vue d’artiste de l’intérieur, avec des colonnes sous un plafond à poutres, des banquettes le long des murs et des rideaux suspendus à des anneaux.
  columns-house-reconstruction.webp: Vue d’artiste de la maison des Colonnes, couverte, enduite et peinte, vers 1450.
