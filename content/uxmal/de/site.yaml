name: Uxmal
region: Yucatán, Mexiko
tagline: Steinmosaiken in den Puuc-Hügeln
description: >-
  Uxmal entstand vor allem zwischen 700 und 1000. Seine Steinmetze überzogen die Mauern mit
  Mosaiken aus behauenem Stein: Allein der Fries des Gouverneurspalasts besteht aus rund 20.000
  Teilen. Über allem thront die Pyramide des Zauberers.
