name: Cobá
region: Quintana Roo, Meksyk
tagline: Białe drogi przez las
description: >-
  Cobá wyrosła wokół dwóch jezior, a większość jej monumentów powstała między rokiem 500 a 900.
  Piramida Nohoch Mul wznosi się na około 42 metry. Jedna z kamiennych grobli biegnie mniej więcej
  100 kilometrów na zachód, do miasta Yaxuná.
