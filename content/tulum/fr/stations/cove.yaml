title: La crique
narration: |
  Regardez en contrebas, là où la roche s’interrompt, et où une langue de sable s’avance depuis la mer.
  Le long de ces falaises, c’est ici qu’il est facile d’accoster.
  C’était peut-être bien le port de Tulum, et la raison même pour laquelle il y a une ville à cet endroit.

  Nous savons quel genre de bateau imaginer, parce qu’un garçon de treize ans en a vu un, et qu’il l’a raconté plus tard par écrit.
  Il s’appelait Fernand, et son père n’était autre que Christophe Colomb.
  En 1502, au large du Honduras, ils croisent une pirogue de commerce, très probablement maya.
  Elle est aussi longue qu’une galère, large de plus de deux mètres, et creusée dans un seul tronc d’arbre.
  Vingt-cinq hommes la font avancer à la pagaie.
  Au milieu, sous un abri de feuilles de palmier, sont assis des femmes et des enfants, avec la cargaison empilée autour d’eux.

  Les Espagnols s’emparent de la pirogue et fouillent les marchandises, sans que personne à bord ne résiste.
  Mais voilà que de petites fèves brunes se renversent, et les marchands en oublient leur peur.
  Ils se jettent dessus pour les ramasser, raconte Fernand, comme si leurs propres yeux venaient de tomber.
  Ces fèves, c’était du cacao, la graine qui nous donne le chocolat.
  Et par ici, tout le monde en connaissait bien la valeur.

  Imaginez maintenant une pirogue comme celle-là, qui vient glisser sur ce sable.
  Déchargez le cacao, et puis le coton, les grelots de cuivre, le jade, et le verre volcanique noir des montagnes du Guatemala.
  Avec tout cela, quelqu’un a fait fortune.
  Tournez-vous vers les terres pour rencontrer un bon candidat, à la maison du Halach Uinic.
background: >-
  La crique est connue sous son nom espagnol, La Caleta. Des pêcheurs ont pu y prendre la mer,
  tout comme les marchands. Tulum disposait de routes terrestres et maritimes, et l’on y a
  retrouvé du silex et des poteries du Yucatán à côté de jade et d’obsidienne du Guatemala.
architecture: >-
  Le débarcadère est naturel : une brèche sablonneuse dans la falaise calcaire. Les édifices
  sacrés de la ville l’encadrent de près, avec le temple du Dieu du Vent sur le promontoire nord
  et l’enceinte du Castillo au sud. Quiconque débarquait ici se trouvait déjà à l’intérieur de la
  muraille.
significance: >-
  Les Mayas n’avaient pas de bêtes de somme : par voie de terre, les marchandises voyageaient à
  dos d’homme. Une grande pirogue en transportait bien davantage. Le commerce maritime reliait les
  villes de cette côte au Honduras et au golfe du Mexique, et les styles artistiques comme les
  cultes pouvaient voyager avec la cargaison.
facts:
  - La crique a été fermée aux visiteurs pour protéger la ponte des tortues marines.
  - Colomb a croisé la pirogue près de l’île de Guanaja, lors de son quatrième et dernier voyage.
  - Fernand a comparé l’abri de la pirogue à celui d’une gondole vénitienne.
captions:
  cove-today.webp: Des traces de tortue traversent le sable clair d’une petite crique, entre des falaises calcaires.
  cove-detail.webp: Vue d’artiste de pagayeurs menant dans la crique une pirogue chargée de marchandises.
