title: La porte sud
narration: |
  Repérez l’étroit passage qui traverse la muraille, mais avant de l’emprunter, retournez-vous, et parcourez encore une fois la cité du regard.
  À la fin du seizième siècle, après l’invasion espagnole et les maladies venues avec elle, toutes ces maisons étaient vides.
  Les visiteurs posent souvent la même question : où sont donc passés les Mayas ?

  En 1847, cinq ans après le départ de Stephens, les Mayas du Yucatán se sont soulevés pour défendre leur terre et leur liberté.
  On appelle cette lutte la guerre des Castes, et dans ces forêts, elle a duré plus de cinquante ans.
  Les insurgés recevaient leurs ordres de croix sacrées qui, disait-on, avaient le don de la parole.
  À Tulum, la voix des croix était interprétée par une femme, María Uicab, prêtresse et chef de guerre, que l’on appelait la reine de Tulum.
  Un auteur de ce siècle-là rapporte que des villageois venaient encore, régulièrement, jusqu’au Castillo.
  Là, dans le temple de leurs ancêtres, ils allumaient des cierges et brûlaient du copal.

  Voici donc la réponse à la question : les Mayas sont toujours ici.
  Au Mexique, environ trois quarts de million de personnes parlent la langue maya de cette péninsule, et des millions d’autres parlent des langues de la même famille.
  Cette langue, vous l’entendrez peut-être aujourd’hui même, dans le bus, ou au marché.
  Pour se saluer, on dit tous les jours « Bix a beel », ce qui signifie : comment va ton chemin ?

  Notre chemin à nous s’achève ici, à cette porte.
  Pensez à baisser la tête en passant, comme on le fait depuis des siècles.
  Merci d’avoir fait cette promenade en ma compagnie.
  Au revoir, et que votre chemin soit bon.
background: >-
  La guerre des Castes a duré de 1847 à 1901. Les forces mayas ont failli s’emparer de toute la
  péninsule avant d’être repoussées dans les forêts de l’est. Les Mayas s’y sont gouvernés
  eux-mêmes, unis par le culte de la Croix parlante, dont Tulum est devenue l’un des centres.
architecture: >-
  C’est l’une des deux portes de la muraille sud, larges chacune d’environ 1,5 mètre d’après les
  mesures de Stephens. Le rempart est si épais qu’une porte forme en réalité un court couloir,
  facile à surveiller et à barrer. La seconde tour de guet se dresse à l’extrémité de ce mur, côté
  terre.
significance: >-
  Tulum est restée un lieu sacré bien après avoir cessé d’être habitée. Aujourd’hui, quelque sept
  millions de Mayas vivent au Mexique et en Amérique centrale, et parlent une trentaine de
  langues. Le maya yucatèque est très répandu, mais les enfants sont moins nombreux qu’autrefois à
  l’apprendre.
facts:
  - Le recensement mexicain de 2020 a dénombré 774 755 locuteurs du maya yucatèque.
  - Les fidèles de la Croix parlante étaient appelés Cruzob, du mot espagnol pour « croix » suivi d’une marque maya du pluriel.
  - La Carnegie Institution a publié l’étude de Samuel Lothrop sur les ruines en 1924.
  - Si l’on vous salue d’un « Bix a beel », répondez « Ma’alob », qui veut dire « bien ».
captions:
  south-gate-today.webp: Une porte étroite, couverte de pierre, traverse l’épaisse muraille sud.
  south-gate-detail.webp: Vue d’artiste de cierges et de copal brûlant devant une croix de bois dans le Castillo, au dix-neuvième siècle.
