title: Temple du Dieu du Vent
narration: |
  Avant de regarder quoi que ce soit, prenez le temps de sentir d’où vient le vent.
  Repérez maintenant le petit temple qui se dresse seul sur le promontoire, et regardez sur quoi il repose.
  La pièce est carrée, mais sa base est arrondie, dans une ville où presque tout a des angles.

  C’est cette courbe qui a valu au temple son nom actuel.
  Dans le centre du Mexique, les temples ronds appartenaient au dieu du vent, Ehécatl, l’une des formes du serpent à plumes, que les Mayas appelaient Kukulcán.
  Les Aztèques racontaient que le soleil, à sa naissance, était resté immobile dans le ciel, jusqu’à ce que ce dieu le mette en route d’un souffle.
  C’est lui, aussi, qui balayait le chemin devant les dieux de la pluie.
  Si vous avez déjà senti la rafale qui précède une averse tropicale, vous comprenez pourquoi.
  On vous dira peut-être que ce temple sifflait pour annoncer les ouragans.
  C’est une belle histoire, mais elle attend toujours ses preuves.

  Cherchez à présent, juste au nord du temple, une rangée de boîtes en pierre.
  Eh bien, ce sont aussi des temples, mais en miniature, avec des portes qu’aucun adulte ne pourrait franchir debout.
  Les Mayas ont bâti de tels oratoires tout au long de cette côte.
  Les fidèles restaient dehors, et tendaient sans doute le bras pour y déposer de la nourriture, ou un morceau fumant de cette résine qu’on appelle le copal.
  Pour certains archéologues, ils demandaient de la pluie et des récoltes, et pour d’autres, ils honoraient leurs ancêtres.
  Quel que fût le destinataire de la fumée, le vent se chargeait de la livraison.

  Notre prochaine étape, juste à côté de ce promontoire, c’est la crique.
background: >-
  L’Institut national d’anthropologie et d’histoire du Mexique appelle cet ensemble d’édifices le
  groupe Kukulcán. Le lien avec le dieu du vent repose sur la forme de la base du temple, par
  comparaison avec les temples ronds d’autres régions. On ignore quel nom lui donnaient les
  habitants de Tulum.
architecture: >-
  Le temple se compose d’une seule pièce voûtée, dont l’unique porte regarde le nord. Un escalier
  gravit la base du même côté, et deux moulures courent en haut des murs. On a retrouvé les restes
  d’un petit autel à l’intérieur, et des traces de sculpture sur le toit.
significance: >-
  Les oratoires miniatures sont une marque du style de la côte orientale dans les derniers siècles
  avant l’invasion espagnole. On les rencontre aussi bien dans les enceintes publiques que dans
  les enclos familiaux. À Cobá, on en a placé au sommet de pyramides déjà vieilles de plusieurs
  siècles.
facts:
  - Les artistes aztèques représentaient le dieu du vent avec un masque rouge en forme de bec.
  - Dans certains mythes, le dieu du vent a aussi donné aux humains la faculté d’aimer.
  - Le temple est la structure 45, et les oratoires sont les structures 39 à 44.
captions:
  wind-temple-today.webp: Le petit temple du Dieu du Vent se dresse sur sa base ronde, au sommet d’un promontoire rocheux qui domine la mer.
  wind-temple-detail.webp: Vue d’artiste de trois oratoires miniatures, avec des offrandes à leurs portes et la fumée du copal qui s’élève.
