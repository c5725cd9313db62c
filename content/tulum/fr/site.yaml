name: Tulum
region: Quintana Roo, Mexique
tagline: La cité fortifiée face à la mer des Caraïbes
description: >-
  Tulum était une ville marchande maya, protégée par une muraille sur trois côtés et par une
  falaise sur le quatrième. Bâtie pour l’essentiel entre 1200 et 1450, elle était encore habitée
  au passage des premiers navires espagnols. La promenade franchit une porte de la muraille et
  mène à un débarcadère de pirogues, à un dieu qui plonge la tête la première et à un temple peint
  que des explorateurs ont découvert en chassant le dindon.
visitTips:
  - 'Comptez environ deux heures. L’ombre est rare : venez tôt et portez un chapeau.'
  - Apportez de l’eau dans une gourde réutilisable. Le parc qui entoure le site interdit le plastique jetable.
  - Prévoyez des écouteurs et des chaussures adaptées aux marches inégales.
  - Restez derrière les cordes et loin du bord des falaises. Il est interdit de monter sur les édifices ou d’y entrer.
landmarks:
  entrance: Entrée
  watchtower: Tour de guet
  northwest-house: Maison du Nord-Ouest
  cenote-house: Maison du Cénote
  shrines: Oratoires
  wind-temple: Temple du Vent
  cove: Crique
  halach-uinic-house: Halach Uinic
  descending-god-temple: Dieu descendant
  columns-house: Colonnes
  castillo: El Castillo
  frescoes-temple: Fresques
  chultun-house: Maison du Chultun
  funerary-platform: Plateforme funéraire
  initial-series-temple: Série initiale
  beach-stairs: Escalier de la plage
  sea-temple: Temple de la Mer
  exit: Sortie
imageCredit: Illustration
credits:
  - Les récits et les textes ont été écrits et traduits par un modèle d’IA à partir des sources citées.
  - Les récits sont lus par des voix de synthèse.
  - Les images sont des illustrations dessinées par un modèle d’IA.
  - La position des étapes, des édifices et des chemins est estimée et n’a pas été vérifiée sur place.
  - Ce guide n’a pas encore été relu par un archéologue.
