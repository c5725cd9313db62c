title: Maison du Chultun
narration: |
  Repérez la longue maison sans toit, qui se trouve entre vous et le temple des Fresques.
  Quand Stephens s’y est frayé un passage, des arbres poussaient à travers le sol.
  Quant à la plateforme basse, juste au sud, on pense qu’elle a servi de lieu de sépulture.
  Mais la maison doit son nom à une chose que l’on remarque à peine : un trou dans le sol.

  Un chultun, c’est une citerne maya, et en voici la recette.
  Pour commencer, taillez dans le calcaire une ouverture, à peu près aussi large que vos épaules.
  Traversez la croûte dure jusqu’à la roche plus tendre, puis creusez sur les côtés, jusqu’à vous retrouver debout dans une bouteille géante.
  Ensuite, couvrez les parois d’enduit, pour qu’elles retiennent l’eau.
  Ressortez, et pavez le sol tout autour du goulot, en lui donnant une pente douce vers l’intérieur.
  Pour finir, posez un couvercle de pierre, et attendez la saison des pluies.

  À Tulum, les archéologues en connaissent deux qui semblent avoir recueilli l’eau de cette façon.
  Avec un cénote à l’intérieur de la muraille, la ville pouvait se contenter de peu.
  Mais de l’autre côté de la péninsule, dans les collines qui entourent Uxmal, la nappe d’eau se trouve à plus de soixante mètres de profondeur.
  Là-bas, les Mayas en ont creusé des milliers, et des cités entières traversaient la saison sèche grâce à leurs réserves de pluie.
  Parfois, avant de ressortir pour la dernière fois, l’artisan qui posait l’enduit modelait une petite grenouille sur la paroi.
  Puis l’eau montait et la recouvrait, et elle restait là, dans le noir.

  Revenez vers le Castillo, et obliquez vers le sud, jusqu’au temple de la Série initiale.
background: >-
  C’était probablement la demeure d’une famille de haut rang. Elle semble faire partie des trois
  édifices sur lesquels l’équipe de Stephens est tombée au moment de quitter Tulum. Il a noté une
  figure abîmée au-dessus de l’entrée, et la maison est l’un des six bâtiments de la ville où l’on
  connaît un dieu descendant.
architecture: >-
  La maison mesure environ 14 mètres sur 8 et repose sur une terrasse haute de 1,8 mètre. Un
  escalier central mène à une entrée à deux colonnes. L’intérieur comprend deux longues pièces
  parallèles et une plus petite, où Stephens a vu un autel qui servait, selon lui, à brûler du
  copal.
significance: >-
  Conserver la pluie permettait aux Mayas de vivre là où il n’y avait ni rivière, ni lac, ni
  cénote. Les villes creusaient des citernes en proportion de leurs habitants : les compter donne
  donc un indice sur la population. Un chultun qui ne retenait plus l’eau pouvait connaître une
  seconde vie comme réserve de maïs.
facts:
  - La maison se trouve à environ 16 mètres du temple des Fresques.
  - Ailleurs au Yucatán, les grands chultuns contenaient 30 000 litres ou plus.
  - Certains couvercles étaient entaillés de quatre rigoles pour laisser passer la pluie.
  - Pour les archéologues, cette maison est la structure 20.
captions:
  chultun-house-today.webp: La longue maison du Chultun, sans toit, se dresse à côté d’une plateforme funéraire basse.
  chultun-house-detail.webp: Vue d’artiste en coupe montrant la pluie qui s’écoule dans un chultun en forme de bouteille, taillé dans la roche.
