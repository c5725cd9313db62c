name: Cobá
region: Quintana Roo, Mexiko
tagline: Weiße Straßen durch den Wald
description: >-
  Cobá wuchs rund um zwei Seen und errichtete die meisten seiner Monumente zwischen 500 und 900.
  Die Pyramide Nohoch Mul ragt etwa 42 Meter auf. Eine der steinernen Dammstraßen führt rund 100
  Kilometer nach Westen, bis zur Stadt Yaxuná.
