name: Chichén Itzá
region: Jukatan, Meksyk
tagline: Miasto Pierzastego Węża
description: >-
  Na piramidę Kukulkana, Pierzastego Węża, wysoką na 30 metrów, prowadzą schody z czterech stron.
  Obok leży największe w Mezoameryce boisko do gry w piłkę, długie na około 166 metrów. Od 1988
  roku miasto figuruje na liście światowego dziedzictwa.
