name: Palenque
region: Chiapas, México
tagline: La ciudad del rey Pakal
description: >-
  Pakal gobernó Palenque durante 68 años, de 615 a 683. El Templo de las Inscripciones se
  construyó para albergar su tumba. Allí permaneció oculto hasta que el arqueólogo Alberto Ruz
  llegó a la cámara funeraria en 1952.
