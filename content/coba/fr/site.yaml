name: Cobá
region: Quintana Roo, Mexique
tagline: Des routes blanches à travers la forêt
description: >-
  Cobá a grandi autour de deux lacs et a élevé la plupart de ses monuments entre 500 et 900. Sa
  pyramide, Nohoch Mul, atteint environ 42 mètres. L’une de ses chaussées de pierre file vers
  l’ouest sur quelque 100 kilomètres, jusqu’à la cité de Yaxuná.
