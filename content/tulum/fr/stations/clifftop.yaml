title: La falaise et le ciel maya
narration: |
  Restez à bonne distance du bord, et regardez au loin, là où la mer rejoint le ciel.
  Pour un astronome sans télescope, cette ligne d’horizon, bien nette, constitue un excellent instrument.
  Si vous veniez ici chaque jour à l’aube, vous verriez le soleil levant y glisser vers le nord jusqu’en juin, puis de nouveau vers le sud jusqu’en décembre.
  Les Mayas ont aligné beaucoup de leurs édifices sur le soleil de certains jours, ce qui les aidait à fixer le moment des semailles et des fêtes.

  Imaginez maintenant que vous arrivez une heure plus tôt, alors qu’il fait encore nuit.
  Très bas, juste au-dessus de l’eau, brille une lumière plus vive que n’importe quelle étoile.
  Cette lumière, c’est Vénus, et les Mayas qui observaient le ciel connaissaient ses habitudes par cœur.
  Pendant des mois, elle se lève avant le soleil, puis elle disparaît.
  Elle revient ensuite dans le ciel du soir, où elle reste pendant des mois, puis elle s’éclipse de nouveau, pendant environ huit jours.
  Et un beau matin, la voilà de retour, là-bas, au-dessus de la mer.
  En tout, le cycle complet dure environ 584 jours.

  Nous savons qu’ils l’ont mesuré, car ce nombre figure dans l’un des très rares livres mayas parvenus jusqu’à nous, le Codex de Dresde.
  Grâce à ses tables, un prêtre pouvait prédire le retour de la planète bien des années à l’avance.
  Et il avait de très bonnes raisons de vouloir être prévenu.
  À côté des chiffres, les images montrent l’étoile du matin en guerrier qui lance des javelots, avec ses victimes étendues à ses pieds.
  Ce qu’il y avait de plus beau dans le ciel portait des armes.

  Redescendez sur terre, et prenez le chemin qui longe la côte vers le sud, jusqu’au temple de la Mer.
background: >-
  Le Codex de Dresde est un livre peint maya du Yucatán, souvent daté du treizième siècle, époque
  où Tulum prenait son essor. Cinq de ses pages suivent Vénus sur cinq cycles. Ceux-ci totalisent
  2 920 jours, soit exactement huit années de 365 jours, après quoi le schéma se répète presque à
  l’identique.
architecture: >-
  L’archéologue Ivan Šprajc a mesuré l’orientation d’édifices dans l’ensemble des basses terres
  mayas. Sur cette côte, il en a trouvé beaucoup qui visent les positions extrêmes de la Lune sur
  l’horizon, souvent associés à d’autres tournés vers le soleil des solstices. Il juge infondées
  les affirmations répandues sur les alignements d’équinoxe.
significance: >-
  Pour les Mayas, l’astronomie, l’agriculture et la religion formaient un seul et même savoir. On
  vous parlera peut-être de rayons de soleil qui traversent les fenêtres de Tulum certains jours
  particuliers. Les récits ne s’accordent pas sur les dates, et un alignement ne prouve pas à lui
  seul l’intention des bâtisseurs.
facts:
  - Le Codex de Dresde divise chaque cycle de Vénus en périodes de 236, 90, 250 et 8 jours.
  - Le culte de la Lune avait une importance particulière sur cette côte.
  - Depuis le Castillo, Stephens a vu glisser au pied de la falaise un poisson qu’il a estimé long de 8 à 10 pieds, soit jusqu’à 3 mètres.
captions:
  clifftop-today.webp: Un escalier de bois descend du haut de la falaise jusqu’à la plage, en contrebas du Castillo.
  clifftop-detail.webp: Vue d’artiste d’un observateur du ciel sur la falaise avant l’aube, avec Vénus qui brille au-dessus de la mer.
