title: Temple des Fresques
narration: |
  Cet édifice est en train de vous regarder.
  Repérez le temple à deux niveaux, avec ses quatre colonnes trapues, et observez les angles de la façade, juste au-dessus.
  Attendez un instant, et un œil apparaît, puis un nez crochu, une bouche tombante et un menton.
  Chacun de ces angles est le visage d’un vieux dieu, peut-être le créateur, Itzamná, ou le dieu de la pluie, Chaac.

  Stephens et Catherwood ont bien failli manquer ce temple.
  Leurs bagages sont déjà bouclés quand leur compagnon, le docteur Cabot, s’enfonce dans la forêt à la poursuite de deux dindons sauvages.
  Bientôt, on l’entend crier qu’il a trouvé un autre édifice.
  Les arbres sont si denses que Stephens, depuis le Castillo, ne voit ni le docteur ni le temple.
  Soucieux de ménager ses chaussures, il se fait prier pour aller voir.
  Comme il ne leur reste que deux tortillas, ils s’en vont, et reviennent le lendemain matin pour le dessiner.

  Derrière les colonnes se trouve un sanctuaire plus ancien et plus petit, dont les murs portent des peintures réalisées vers 1450.
  On ne peut pas y entrer, alors imaginez des personnages turquoise, sur un fond sombre comme la nuit.
  Des serpents s’entrelacent parmi les fleurs, les fruits et les offrandes.
  Une déesse porte deux minuscules dieux de la pluie.
  On pense qu’il s’agit d’Ix Chel, qui veillait sur la lune, la médecine et les naissances.
  La galerie bâtie autour d’elle lui a épargné plus de cinq siècles d’intempéries.

  La même chasse au dindon a révélé notre prochaine étape, tout près d’ici, vers les terres : la maison du Chultun.
background: >-
  Aucun autre édifice de Tulum n’a conservé autant de son décor. Des personnages de stuc occupent
  trois niches de la façade, avec un dieu descendant dans celle du milieu, et des empreintes de
  mains rouges marquent le temple supérieur. On le présente souvent comme un observatoire, ce dont
  ce guide n’a trouvé aucune preuve.
architecture: >-
  Le temple regarde l’ouest et mesure environ 8,2 mètres sur 5,8. Ce n’était d’abord qu’une pièce
  voûtée dotée d’un autel. On l’a ensuite entourée d’une galerie sur trois côtés, dont une partie
  a plus tard été comblée de pierres pour supporter le poids d’une nouvelle pièce à l’étage.
significance: >-
  Les peintures montrent des dieux mayas dans une manière proche des livres peints des Mixtèques
  d’Oaxaca, loin à l’ouest. Les spécialistes parlent de style Mixteca-Puebla. Sa présence ici
  montre que les peintres de Tulum connaissaient l’art de régions lointaines du Mexique.
facts:
  - Devant le temple, une stèle porte une date où l’on a lu l’année 1263.
  - Ix Chel avait un sanctuaire célèbre sur l’île voisine de Cozumel.
  - C’est le seul édifice où Stephens ait vu une pièce bâtie directement au-dessus d’une autre.
  - Pour les archéologues, ce temple est la structure 16.
captions:
  frescoes-temple-today.webp: Le temple des Fresques, à deux niveaux, présente une rangée de colonnes en bas et des masques de stuc aux angles.
  frescoes-temple-detail.webp: Vue d’artiste de la peinture murale, turquoise sur fond sombre, où une déesse porte deux petits dieux de la pluie.
  frescoes-temple-reconstruction.webp: Vue d’artiste du temple des Fresques, enduit et peint, vers 1450.
