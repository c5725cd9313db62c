name: Palenque
region: Chiapas, México
tagline: A cidade do rei Pakal
description: >-
  Pakal governou Palenque por 68 anos, de 615 a 683. O Templo das Inscrições foi construído para
  abrigar sua tumba. Ali ele ficou escondido até o arqueólogo Alberto Ruz chegar à câmara
  funerária, em 1952.
