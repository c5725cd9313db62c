name: Cobá
region: Quintana Roo, México
tagline: Caminos blancos a través de la selva
description: >-
  Cobá creció en torno a dos lagunas y levantó la mayoría de sus monumentos entre los años 500 y
  900. Su pirámide Nohoch Mul se eleva unos 42 metros. Una de sus calzadas de piedra recorre cerca
  de 100 kilómetros hacia el oeste, hasta la ciudad de Yaxuná.
