name: Palenque
region: Chiapas, Meksyk
tagline: Miasto króla Pakala
description: >-
  Pakal władał Palenque przez 68 lat, od 615 do 683 roku. Świątynię Inskrypcji wzniesiono, by
  pomieściła jego grobowiec. Spoczywał tam w ukryciu, aż w 1952 roku archeolog Alberto Ruz dotarł
  do komory grobowej.
