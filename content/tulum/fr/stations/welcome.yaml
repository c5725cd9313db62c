title: Bienvenue dans la cité de l’aube
narration: |
  En 1518, des navires espagnols descendent le long de cette côte.
  Vers le coucher du soleil, ils passent devant une ville si vaste que Séville, écrit l’un des voyageurs, n’aurait paru ni plus grande ni plus belle.
  Au-dessus d’elle se dresse une très haute tour.
  Sur le rivage, une foule lève et abaisse deux bannières, pour inviter les étrangers à s’approcher.
  Les navires poursuivent leur route.

  Cette ville, c’était probablement celle-ci, et aujourd’hui, vous avez la chance d’y entrer.
  Bienvenue à Tulum.
  Entre les arbres qui bordent le chemin, cherchez un long talus de pierre grise.
  C’est la muraille de la cité, et muraille, c’est justement ce que signifie le mot Tulum.
  Ceux qui vivaient derrière elle appelaient, semble-t-il, leur ville Zama, c’est-à-dire l’aube, car elle fait face au soleil levant.
  C’étaient des Mayas, et ils ont bâti l’essentiel de ce que vous allez voir entre 1200 et 1450.
  À cette époque, bien des cités mayas des forêts du sud étaient désertes depuis des siècles, tandis que sur cette côte, le commerce battait son plein.

  Notre promenade compte seize étapes, sur un peu plus d’un kilomètre.
  Chaque récit démarre tout seul à votre arrivée, votre téléphone peut donc rester dans votre poche.
  Quand vous entendez ma voix, arrêtez-vous, trouvez un peu d’ombre, et écoutez jusqu’au bout avant de repartir.
  Je vous retiendrai moins de deux minutes, puis je vous dirai où aller.
  Merci de rester derrière les cordes, et de laisser l’escalade aux iguanes.
  Suivez maintenant le chemin vers le nord, à l’extérieur de la cité, jusqu’à notre prochaine étape : la muraille et la tour de guet.
background: >-
  Tulum appartient au Postclassique récent, la dernière période de l’histoire maya avant
  l’invasion espagnole. Les paysans mayas vivaient alors en villages depuis bien plus de deux
  mille ans. La ville a survécu quelques décennies aux premières expéditions espagnoles, et elle
  était déserte à la fin du seizième siècle.
architecture: >-
  Les édifices relèvent du style de la côte orientale de la péninsule du Yucatán. Repérez les
  plateformes basses, les portes étroites, les murs évasés et les deux bandeaux moulurés sous le
  toit. Les entrées plus larges sont divisées par des colonnes. Une grande partie de la pierre
  brute que vous voyez disparaissait autrefois sous l’enduit et la peinture.
significance: >-
  On dit souvent que la civilisation maya s’est éteinte vers 900, avec l’abandon de nombreuses
  cités du sud. Or l’essentiel de Tulum a été bâti au moins trois siècles plus tard. Ses temples,
  ses peintures murales et ses objets importés montrent ce qu’était devenue la vie des Mayas
  lorsque les Européens l’ont vue pour la première fois.
facts:
  - La ville se dresse sur une falaise calcaire d’environ 12 mètres de haut.
  - Juan de Grijalva commandait l’expédition de 1518, et Juan Díaz en a écrit la relation.
  - Les terres qui entourent les ruines forment un parc national depuis 1981.
  - 'Sacbé, le nom de ce guide, signifie « chemin blanc » : une chaussée maya surélevée et pavée.'
captions:
  welcome-today.webp: Un chemin blanc longe la muraille ouest, côté extérieur, à l’ombre des arbres, et un iguane se repose sur les pierres.
  welcome-detail.webp: Vue d’artiste de la ville peinte sur sa falaise, à l’aube, avec un navire espagnol de 1518 au large.
