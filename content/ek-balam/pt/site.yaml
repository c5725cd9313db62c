name: Ek Balam
region: Yucatán, México
tagline: Uma tumba real atrás da boca de um monstro
description: >-
  Três muralhas cercam o centro de Ek Balam. Sua Acrópole guarda a tumba do rei Ukit Kan Le’k
  Tok’, atrás de um portal de estuque com a forma da boca aberta de um monstro. Os maias
  soterraram essa fachada sob entulho, e assim a preservaram.
