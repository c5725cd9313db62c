name: Calakmul
region: Campeche, Mexiko
tagline: Sitz der Schlangenkönige
description: >-
  Calakmul war der Sitz des Schlangenreichs, des großen Rivalen von Tikal. Archäologen haben hier
  im Wald 6.750 Bauten erfasst. Die Hauptpyramide ist mehr als 45 Meter hoch.
