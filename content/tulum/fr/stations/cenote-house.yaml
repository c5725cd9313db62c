title: Maison du Cénote
narration: |
  Repensez un instant à la route que vous avez faite jusqu’à Tulum, et essayez de vous rappeler si, en chemin, vous avez traversé une rivière.
  Il y a fort à parier que non.
  Ce n’est pourtant pas la pluie qui manque, par ici, mais le sol est fait de calcaire, et il boit l’eau comme une éponge.
  Les rivières, elles, coulent en dessous, dans le noir, à travers des grottes inondées, et elles vont ainsi jusqu’à la mer.

  Repérez maintenant la maison de pierre, près de la muraille nord, et regardez le rocher sur lequel elle repose.
  Cette ouverture sombre que vous voyez, c’est ce qu’on appelle un cénote.
  À cet endroit, le plafond d’une grotte s’est effondré, si bien que l’on peut atteindre l’eau.
  Ce mot, c’est ce que les oreilles espagnoles ont retenu du nom que les Mayas donnaient à ces puits.
  Il en existe des milliers à travers la péninsule, et les Mayas s’installaient tout à côté, comme d’autres peuples s’installaient au bord des fleuves.

  Celui-ci se trouvait à l’intérieur de la muraille, ce qui devait être rassurant en cas de siège.
  Lors de sa visite, Stephens a encore pu voir les restes des marches qui y descendaient.
  Imaginez que vous les empruntez avec une jarre vide, quittant la lumière aveuglante pour la fraîcheur, puis que vous remontez, la jarre pleine.
  Stephens a trouvé l’eau un peu salée, et son équipe a préféré boire dans le creux d’un rocher voisin.

  Mais aux yeux des Mayas, ces marches menaient aussi ailleurs.
  Un cénote, c’était une porte ouverte sur le monde souterrain, là où les morts allaient retrouver leurs dieux et leurs ancêtres.
  La corvée d’eau vous conduisait donc, chaque jour, au seuil d’un autre monde.

  Après l’eau, passons maintenant à l’air.
  Suivez la courbe du chemin jusqu’au temple du Dieu du Vent.
background: >-
  La péninsule du Yucatán est un ancien fond marin, formé en grande partie de corail et d’autres
  calcaires marins. Quand le niveau de la mer a baissé, l’eau de pluie s’est infiltrée dans les
  fissures et a creusé des grottes. Certains cénotes contiennent à la fois de l’eau douce et de
  l’eau salée, qui se rencontrent à une limite appelée halocline.
architecture: >-
  La maison mesure environ 11 mètres sur 10 et se trouve près de la porte du nord-est, avec le
  cénote à l’un de ses angles. Elle se divise en deux pièces principales et deux plus petites.
  Leurs plafonds s’étaient déjà effondrés lorsque Stephens a décrit le bâtiment, en 1842.
significance: >-
  Un point d’eau à l’intérieur de la muraille devait être précieux pour une ville conçue pour se
  défendre. Les cénotes étaient aussi des lieux de cérémonie. La maison en maçonnerie bâtie tout
  contre celui-ci laisse penser que son accès avait de l’importance, même si l’on ignore qui le
  contrôlait.
facts:
  - Le mot maya à l’origine de « cénote » s’écrit ts’onot ou dzonot.
  - Les Mayas élargissaient parfois l’entrée des grottes pour atteindre l’eau plus facilement.
  - 'Chichén Itzá doit son nom à un cénote : « à la bouche du puits des Itzá ».'
  - Pour les archéologues, cette maison est la structure 35.
captions:
  cenote-house-today.webp: Une maison de pierre en partie ruinée repose sur une corniche calcaire, au-dessus de l’entrée sombre d’une grotte.
  cenote-house-detail.webp: Vue d’artiste en coupe montrant la maison, le calcaire qui la porte et les marches qui descendent jusqu’à l’eau.
