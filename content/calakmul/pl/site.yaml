name: Calakmul
region: Campeche, Meksyk
tagline: Stolica królów z dynastii Węża
description: >-
  Calakmul było stolicą Królestwa Węża, wielkiego rywala Tikal. W tutejszym lesie archeolodzy
  zinwentaryzowali 6750 budowli. Główna piramida ma ponad 45 metrów wysokości.
