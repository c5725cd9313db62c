name: Calakmul
region: Campeche, Mexique
tagline: La capitale des rois Serpent
description: >-
  Calakmul fut la capitale du royaume du Serpent, le grand rival de Tikal. Les archéologues y ont
  recensé 6 750 structures dans la forêt. La pyramide principale dépasse 45 mètres de haut.
