title: Maison du Nord-Ouest
narration: |
  Vous voici à l’intérieur de la cité, et à peine la porte franchie, vous arrivez chez quelqu’un.
  Cherchez du regard un bâtiment bas, qui n’a plus de toit, tout près de l’entrée.
  Ses murs de pierre et ses colonnes laissent penser qu’il abritait une famille d’une certaine importance.
  Beaucoup de gens, même à l’intérieur de la muraille, habitaient des maisons de perches et de palmes, posées sur des plateformes basses.
  Ces maisons ont pourri depuis longtemps, mais au fil de la promenade, vous apercevrez leurs plateformes, ici et là, dans l’herbe.

  Remettons l’une de ces maisons debout, le temps d’un instant, par un matin d’il y a six cents ans.
  La fumée filtre à travers le toit de palmes, au-dessus d’un feu allumé entre trois pierres.
  À genoux devant une dalle, une femme écrase du maïs, qu’elle a fait bouillir avec un peu de chaux.
  Ce bruit de raclement, on l’entend monter de toutes les maisons alentour.
  Cette pâte deviendra ensuite des tamales ou des tortillas, que l’on mangera avec des haricots, de la courge et du piment.

  Le maïs comptait tellement que les Mayas des hautes terres du Guatemala racontaient cette histoire, dans un livre appelé le Popol Vuh.
  Les dieux voulaient des créatures capables de leur parler et de les honorer.
  D’abord, ils façonnèrent des hommes avec de la boue, mais les hommes de boue tombèrent en morceaux.
  Ensuite, ils essayèrent le bois, mais les hommes de bois oublièrent leurs créateurs, et même leurs propres marmites se révoltèrent contre eux.
  Ceux qui survécurent s’enfuirent dans les arbres, et ils devinrent des singes.
  Enfin, les dieux essayèrent la pâte de maïs, et ces hommes-là, c’est nous.

  Toute cuisine a besoin d’eau, alors prenez le chemin en direction de la mer, jusqu’à la maison du Cénote.
background: >-
  Cette maison ne doit son nom qu’à sa position dans l’enceinte, et nul ne sait qui l’habitait.
  L’intérieur de la muraille était réservé aux personnes de haut rang. Même les simples
  plateformes voisines portaient les demeures de familles assez importantes pour vivre près des
  temples.
architecture: >-
  Le bâtiment ressemble à la maison du Chultun, plus loin sur le parcours, qui possède un
  soubassement surélevé et une entrée divisée par des colonnes. Certaines plateformes d’habitation
  paraissent penchées. Le terrain de l’enceinte se creuse en effet comme une cuvette peu profonde,
  et beaucoup ont été bâties sur ses pentes.
significance: >-
  Une maison maya était aussi un modèle réduit de l’univers. Des inscriptions racontent que les
  dieux ont inauguré le monde actuel en posant trois pierres, où l’on voit souvent un foyer. La
  tradition maya retrouve aussi les trois pierres du foyer parmi les étoiles d’Orion, avec la
  nébuleuse entre elles en guise de feu.
facts:
  - La cuisson du maïs à la chaux, ou nixtamalisation, détache l’enveloppe du grain et le rend plus nourrissant.
  - La meule s’appelle un metate, et la pierre que l’on tient en main, une mano.
  - Les tortillas sont peut-être arrivées tard chez les Mayas, depuis d’autres régions du Mexique.
  - Pour les archéologues, cette maison est la structure 34.
captions:
  northwest-house-today.webp: Une maison de pierre basse et sans toit, avec deux colonnes, se trouve juste derrière la porte du nord-ouest.
  northwest-house-detail.webp: Vue d’artiste d’une habitation maya, avec des maisons de perches et de palmes sur des plateformes basses, du maïs, un foyer et une meule.
