# What the description in <language>/site.yaml rests on.
- id: mesoweb-ek-balam
  title: Mesoweb, Ek Balam
  url: https://www.mesoweb.com/features/ek_balam/text.html
- id: maya-ruins-ek-balam
  title: MayaRuins.com, Ek Balam
  url: http://mayaruins.com/ekbalam/j1_1528.html
