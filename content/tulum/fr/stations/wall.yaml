title: La muraille et la tour de guet
narration: |
  Pour commencer, repérez l’angle où la muraille tourne vers la mer, puis levez les yeux.
  La petite pièce carrée, tout en haut, est ce qu’on appelle une tour de guet.
  D’ici, la muraille court vers le sud sur près de quatre cents mètres, jusqu’à une seconde tour toute pareille.
  Ensuite, depuis chacune de ces deux tours, elle repart en direction de la côte.
  Cela fait trois côtés, et quant au quatrième, c’est la falaise qui s’en charge.
  Regardez maintenant les pierres elles-mêmes : elles sont brutes, plates, et empilées sans le moindre mortier.

  En 1842, l’écrivain américain John Lloyd Stephens arrive ici avec un dessinateur anglais, Frederick Catherwood.
  Retenez leurs noms, car nous les croiserons souvent aujourd’hui.
  Dans tout le Yucatán, ils ont entendu parler de cités fortifiées, sans jamais en trouver une dont ils puissent être sûrs.
  Et voilà qu’un jeune guide du pays les mène à travers la forêt, tout droit jusqu’à ce mur.
  Les broussailles sont trop épaisses pour tendre leur cordeau, alors ils grimpent et prennent leurs mesures sur le sommet, en taillant dans les épines toute la journée.

  Dans l’une des tours, ils découvrent une chose qu’on n’attendrait guère dans un poste de garde : un autel.
  Celui qui faisait le guet là-haut y faisait peut-être aussi ses prières.
  La muraille, elle aussi, semble avoir eu deux fonctions.
  Elle tenait les ennemis à distance, et elle délimitait un espace sacré, où les dirigeants et les prêtres vivaient à l’écart de tous les autres.

  Il n’y avait que cinq entrées, toutes étroites, et vous allez justement en franchir une.
  Suivez le chemin, tournez à l’angle et passez la porte, jusqu’à la maison du Nord-Ouest.
background: >-
  Stephens et Catherwood ont commencé leur relevé à la falaise du sud-est et ont fait le tour
  jusqu’à retrouver la mer. Les arbres cachaient si bien la ville qu’ils n’en ont compris
  l’ordonnance qu’en dessinant le plan : un rectangle, avec le Castillo au milieu du côté qui
  donne sur la mer.
architecture: >-
  La muraille enclôt un espace d’environ 380 mètres sur 170. Elle mesure à peu près 4 mètres de
  haut et 6 mètres d’épaisseur, mais les chiffres publiés varient. Deux portes s’ouvrent au nord,
  deux au sud et une à l’ouest. Les tours occupent les deux angles côté terre, quelques marches
  au-dessus du rempart.
significance: >-
  L’enceinte abritait le centre d’une agglomération bien plus vaste. Le gouvernement et les
  cérémonies se tenaient à l’intérieur, tandis que les gens de rang plus modeste vivaient
  au-dehors. Leurs vestiges s’étendent sur plusieurs kilomètres : le chemin qui longe la muraille
  traverse donc déjà une partie de la ville ancienne.
facts:
  - Stephens a mesuré 2 800 pieds pour l’ensemble de l’enceinte, soit environ 850 mètres.
  - La tour du sud-ouest forme un carré de 3,7 mètres de côté et possède deux portes.
  - En 1842, des agaves épineux poussaient au sommet de la muraille.
captions:
  wall-today.webp: Une petite tour de guet carrée se dresse à l’angle nord-ouest du rempart de pierre grise.
  wall-detail.webp: Vue d’artiste de Tulum depuis le ciel, avec ses trois murs, ses cinq portes, ses deux tours et la mer pour quatrième côté.
