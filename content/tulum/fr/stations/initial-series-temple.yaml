title: Temple de la Série initiale
narration: |
  Voici un petit édifice, auquel s’attache une grande énigme.
  Cherchez le temple qui n’a qu’une seule pièce, juste au sud du Castillo.
  Non loin de là, Stephens et Catherwood ont trouvé les morceaux d’une dalle de pierre sculptée, ce qu’on appelle une stèle.
  On y voit un seigneur en grand apparat, encadré de hiéroglyphes, et parmi ces hiéroglyphes, il y a une date.

  En matière de dates, les Mayas étaient précis.
  Ils comptaient les jours, un par un, depuis la création du monde actuel, il y a plus de cinq mille ans.
  Les jours étaient groupés par vingtaines, puis par années, puis par vingtaines d’années, et ainsi de suite.
  C’est ce que nous appelons le compte long, et quand il ouvre une inscription, nous parlons d’une série initiale.
  Dans ce système, un point valait un, et une barre valait cinq.
  Il existait même un signe pour le zéro.

  Faites le calcul à partir du compte gravé sur cette pierre, et vous arrivez à l’an 564.
  Et voilà l’énigme, car cette date précède de plus de six cents ans les édifices qui vous entourent.
  Y avait-il ici, autrefois, une ville plus ancienne, dont il ne reste presque rien ?
  Ou bien quelqu’un a-t-il traîné la pierre depuis une autre cité, peut-être Cobá, loin d’ici, à travers la forêt ?
  Dans ce cas, c’était déjà une antiquité à son arrivée, et quelqu’un a jugé qu’elle valait la peine de suer à grosses gouttes.
  Depuis, elle a voyagé plus loin encore, car le British Museum de Londres l’a achetée en 1924.

  Pour un peu plus d’arithmétique, suivez le chemin qui monte vers notre prochaine étape : la falaise et le ciel maya.
background: >-
  Le temple doit son nom à la stèle 1, qui porte la plus ancienne date connue à Tulum. On donne
  parfois cette date pour celle de la fondation de la ville, mais une pierre qui a pu être
  déplacée ne saurait le prouver. La stèle a appartenu à l’archéologue Thomas Gann avant de partir
  pour Londres.
architecture: >-
  Le temple est une petite pièce unique, sur le côté sud de l’enceinte du Castillo. La stèle est
  une dalle de calcaire d’environ 1,8 mètre de haut, sculptée en bas-relief. L’eau en a usé la
  surface, et il manque des parties de sa base.
significance: >-
  Les dates du compte long permettent aux historiens de situer les événements mayas au jour près.
  Le système était tombé en désuétude avant l’arrivée des Espagnols, remplacé par un compte plus
  court. Il coexistait avec un calendrier rituel de 260 jours et une année de 365 jours, qui
  coïncidaient de nouveau tous les 52 ans.
facts:
  - Selon le calcul habituel, le compte long commence le 11 août 3114 av. J.-C.
  - Les unités du compte long durent 1, 20, 360, 7 200 et 144 000 jours.
  - Le seigneur de la stèle porte la coiffe du dieu K’awiil et la jupe du dieu du maïs.
  - Pour les archéologues, ce temple est la structure 9.
captions:
  initial-series-temple-today.webp: Le petit temple de la Série initiale, d’une seule pièce, se dresse sur une plateforme basse.
  initial-series-temple-detail.webp: Vue d’artiste de la stèle 1, avec un seigneur debout, encadré de colonnes de glyphes et de chiffres en barres et en points.
