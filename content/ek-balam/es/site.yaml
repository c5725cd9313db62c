name: Ek Balam
region: Yucatán, México
tagline: Una tumba real tras las fauces de un monstruo
description: >-
  Tres murallas rodean el centro de Ek Balam. Su Acrópolis guarda la tumba del rey Ukit Kan Le’k
  Tok’, tras una portada de estuco con la forma de las fauces abiertas de un monstruo. Los mayas
  sepultaron esa fachada bajo un relleno de piedras, y así la conservaron.
