title: Temple de la Mer
narration: |
  Après le Castillo, on passerait facilement devant celui-ci sans le voir.
  Parmi les buissons, près de la falaise, cherchez une simple pièce en pierre, avec une seule porte.
  Elle mesure moins de cinq mètres de long.
  Et pourtant, un petit édifice situé à cet endroit, très probablement celui-ci, a donné à Stephens la réponse à une question.

  Dans d’autres salles de Tulum, il avait vu des trous alignés en haut des murs, et une couche de gravats sur le sol.
  Il soupçonnait l’existence de toits plats, mais tous, sans exception, s’étaient effondrés.
  Puis, ici, il s’est baissé pour passer une porte, il a levé les yeux, et il en a trouvé un encore en place.
  Quatre poutres de bois traversaient la pièce, d’un mur à l’autre.
  En travers reposaient des perches plus fines, si serrées qu’elles se touchaient, et par-dessus, une épaisse croûte de mortier et de cailloux.
  On ne sait comment, ce bois avait résisté à l’humidité, aux insectes et aux tempêtes.

  Stephens a encore remarqué deux autres choses.
  D’abord, de chaque côté de l’entrée, de grands coquillages étaient scellés dans le mur, pour tenir la porte, pensait-il.
  Ensuite, contre le mur du fond, se dressait un autel, surmonté d’une pierre brute, en forme de triangle.
  La ville était déserte depuis quelque deux cent cinquante ans, et la forêt recouvrait ses rues.
  Mais cette pierre avait l’air d’avoir servi assez peu de temps auparavant.
  Stephens en a pris note, et il est passé à autre chose.
  Il semble que quelqu’un connaissait encore le chemin de ce lieu.

  Gardez cela en tête, et longez la muraille vers les terres, jusqu’à notre dernière étape, la porte sud.
background: >-
  Le nom de temple de la Mer est moderne. Stephens a décrit un édifice sans nom au bord de la
  falaise, vers l’angle sud-est de la muraille, et l’a signalé sur son plan en raison de son toit
  de bois. Sa position correspond à celle de ce temple, mais l’identification n’est pas certaine.
architecture: >-
  La pièce mesurée par Stephens faisait environ 4,6 mètres sur 3, pour un peu plus de 2 mètres de
  hauteur sous plafond. Ses poutres maîtresses avaient environ 15 centimètres d’épaisseur, et les
  perches transversales, moitié moins. Le mortier, étalé humide, avait durci en une dalle d’un
  seul bloc.
significance: >-
  L’architecture maya est surtout connue pour sa voûte de pierre, en partie parce que les toits de
  bois se conservent très rarement. Celui-ci explique pourquoi les palais de Tulum sont
  aujourd’hui à ciel ouvert, alors que ses temples voûtés restent couverts. Quand les poutres
  pourrissaient, tout le toit s’écroulait.
facts:
  - Dans la pensée maya, la mer de l’est était la source des nuages de pluie.
  - La conque symbolisait la mer, le souffle et le vent, et l’on en jouait comme d’une trompe.
  - Pour les archéologues, ce temple est la structure 54.
captions:
  sea-temple-today.webp: Le temple de la Mer, une petite pièce de pierre toute simple, se dresse dans les broussailles de la falaise.
  sea-temple-detail.webp: Vue d’artiste de l’entrée envahie par la végétation, telle que Stephens l’a trouvée, avec de grands coquillages sur les côtés et un autel à l’intérieur.
