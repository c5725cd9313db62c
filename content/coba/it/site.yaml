name: Cobá
region: Quintana Roo, Messico
tagline: Strade bianche nella foresta
description: >-
  Cobá crebbe attorno a due laghi e innalzò la maggior parte dei suoi monumenti tra il 500 e il
  900. La sua piramide Nohoch Mul è alta circa 42 metri. Una delle sue strade rialzate di pietra
  corre verso ovest per circa 100 chilometri, fino alla città di Yaxuná.
