name: Uxmal
region: Yucatán, Mexique
tagline: Mosaïques de pierre dans les collines du Puuc
description: >-
  Uxmal fut bâtie surtout entre 700 et 1000, par des maçons qui couvrirent ses murs de mosaïques
  de pierre taillée. La frise du palais du Gouverneur compte à elle seule quelque 20 000 pièces.
  La pyramide du Devin domine l’ensemble.
