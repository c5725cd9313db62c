title: El Castillo
narration: |
  Faites face à la mer, et laissez votre regard gravir le grand escalier.
  Voici El Castillo, c’est-à-dire le château, même si l’édifice qui le couronne est un temple.
  D’ici, les deux colonnes de son entrée paraissent toutes simples, mais en réalité, ce sont des serpents.
  Dans la niche, au-dessus, subsistent les restes d’un autre dieu plongeur.
  Regardez maintenant les ailes plus basses, qui s’étendent de chaque côté.
  Ce sont les deux extrémités d’un bâtiment plus ancien, dont le milieu est enseveli sous le nouveau.

  Quand Stephens et Catherwood arrivent, ces marches sont couvertes d’arbres.
  Leurs matelots taillent un passage jusqu’au sommet, et les voyageurs suspendent leurs hamacs dans le temple, et s’y installent.
  Ils regrettent seulement que les portes donnent sur les terres, et tournent le dos à la vue.
  Mais la nuit même, une tempête arrive de la mer, et ils concluent que les bâtisseurs savaient ce qu’ils faisaient.
  Il faudra trois nuits aux moustiques pour les déloger.

  Côté mer, le mur du temple est aveugle, à part deux petites ouvertures, qui ont leur propre histoire.
  Au large s’étend un récif de corail, capable d’éventrer une pirogue dans l’obscurité.
  Supposez que vous allumiez un feu à l’intérieur du temple.
  Le mur est si épais qu’un pagayeur ne verrait les deux lumières qu’une fois dans leur axe, et cet axe pourrait le guider à travers une passe du récif.
  Dans les années 1980, des chercheurs ont emprunté une pirogue pour en faire l’essai.
  Que les Mayas aient eu un phare, cela reste à prouver.
  Pour Stephens, en tout cas, ces trous laissaient simplement entrer la brise.

  Tournez-vous maintenant vers les terres, et rejoignez le temple des Fresques.
background: >-
  Le Castillo domine une enceinte intérieure de douze structures, séparée de la ville par un
  muret. Sa cour accueillait des cérémonies publiques et des danses. Si c’est bien Tulum qu’ont
  vue les navigateurs espagnols de 1518, voici probablement la haute tour dont ils ont parlé.
architecture: >-
  L’édifice a grandi par étapes jusqu’à atteindre environ 30 mètres de large et 12 mètres de haut,
  dont 7,5 mètres pour la plateforme. Le temple comprend deux pièces voûtées bordées de
  banquettes, et des masques de stuc ornent les angles de sa frise. Deux petits oratoires
  encadrent le pied de l’escalier.
significance: >-
  C’est le plus haut édifice de Tulum, et ses bâtisseurs ont tiré parti de la falaise pour le
  grandir encore. Il commande à la fois la ville et la mer, et se voit de loin au large. Avec ou
  sans feux, il devait servir de repère aux pirogues.
facts:
  - L’escalier mesure environ 9 mètres de large, et Stephens y a compté 24 marches.
  - Stephens a trouvé des empreintes de mains rouges sur les murs intérieurs du temple.
  - Catherwood a dessiné le Castillo une main dans la poche, à l’abri des moustiques, et le bas du pantalon ficelé contre les fourmis.
  - L’hypothèse du phare a été proposée par Michael Creamer.
captions:
  castillo-today.webp: Côté terre, un escalier large et raide gravit le Castillo jusqu’à un temple à trois ouvertures.
  castillo-detail.webp: 'Vue d’artiste de l’hypothèse du phare, non démontrée : au crépuscule, deux minuscules ouvertures brillent dans le mur du Castillo tourné vers la mer.'
  castillo-reconstruction.webp: Vue d’artiste du Castillo, enduit et peint, vers 1450.
