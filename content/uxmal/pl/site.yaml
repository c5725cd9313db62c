name: Uxmal
region: Jukatan, Meksyk
tagline: Kamienne mozaiki wśród wzgórz Puuc
description: >-
  Uxmal powstało głównie między rokiem 700 a 1000, a jego budowniczowie pokryli ściany mozaikami z
  ciosanego kamienia. Sam fryz Pałacu Gubernatora składa się z około 20 000 elementów. Nad
  wszystkim góruje Piramida Czarownika.
