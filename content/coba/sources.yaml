# What the description in <language>/site.yaml rests on.
- id: real-mexico-coba
  title: Real Mexico, the Maya ruins of Cobá
  url: http://english.realmexico.info/2010/10/coba-quintana-roo-mayan-ruins.html
