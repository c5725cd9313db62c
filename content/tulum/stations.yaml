# The stations of the walk. Their text is in <language>/stations/<id>.yaml.
#
# lat, lng        The viewpoint on the path, which can be 40 m or more from the building.
#                 Estimated to about ±15 m; none is surveyed.
# triggerRadiusM  The story starts within this many metres of the viewpoint. Default: 25.
# landmark        What the station looks at: an id under `landmarks` in site.yaml.
# photos          Files in images/. `kind` is today, detail or reconstruction.
#                 Give a photograph a `credit: Name, licence`.
# sources         Ids in sources.yaml.

- id: welcome
  order: 1
  lat: 20.21517
  lng: -87.43044
  triggerRadiusM: 40
  photos:
    - { file: welcome-today.webp, kind: today }
    - { file: welcome-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - unam-tulum
    - tulum-chronology
    - world-history-tulum
    - east-coast-style
    - maya-overview
    - sacbe

- id: wall
  order: 2
  lat: 20.21688
  lng: -87.42961
  triggerRadiusM: 30
  landmark: watchtower
  photos:
    - { file: wall-today.webp, kind: today }
    - { file: wall-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - veras-map
    - danko-wall
    - sakurai-residences

- id: northwest-house
  order: 3
  lat: 20.21628
  lng: -87.42896
  landmark: northwest-house
  photos:
    - { file: northwest-house-today.webp, kind: today }
    - { file: northwest-house-detail.webp, kind: detail }
  sources:
    - danko-wall
    - sakurai-residences
    - coe-houston-maize
    - popol-vuh
    - hearthstones
    - nixtamalization

- id: cenote-house
  order: 4
  lat: 20.21601
  lng: -87.4285
  landmark: cenote-house
  photos:
    - { file: cenote-house-today.webp, kind: today }
    - { file: cenote-house-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - water-history
    - cenotes

- id: wind-temple
  order: 5
  lat: 20.21553
  lng: -87.42842
  landmark: wind-temple
  photos:
    - { file: wind-temple-today.webp, kind: today }
    - { file: wind-temple-detail.webp, kind: detail }
  sources:
    - inah-tulum
    - inah-ehecatl
    - smithsonian-ehecatl
    - reveal-wind-temple
    - miniature-shrines
    - lorenzen-shrines
    - veras-map

- id: cove
  order: 6
  lat: 20.21528
  lng: -87.42865
  triggerRadiusM: 16
  landmark: cove
  photos:
    - { file: cove-today.webp, kind: today }
    - { file: cove-detail.webp, kind: detail }
  sources:
    - inah-tulum
    - columbus-canoe
    - clendinnen-cacao
    - temple-columbus
    - world-history-tulum
    - mundo-maya-tulum
    - cove-turtles
    - sacbe

- id: halach-uinic-house
  order: 7
  lat: 20.21532
  lng: -87.42896
  triggerRadiusM: 16
  landmark: halach-uinic-house
  photos:
    - { file: halach-uinic-house-today.webp, kind: today }
    - { file: halach-uinic-house-detail.webp, kind: detail }
  sources:
    - sakurai-residences
    - halach-uinik
    - cave-2023
    - cave-excavation
    - cave-offerings
    - chultun-2024

- id: descending-god-temple
  order: 8
  lat: 20.2151
  lng: -87.42916
  triggerRadiusM: 20
  landmark: descending-god-temple
  photos:
    - { file: descending-god-temple-today.webp, kind: today }
    - { file: descending-god-temple-detail.webp, kind: detail }
    - { file: descending-god-temple-reconstruction.webp, kind: reconstruction }
  sources:
    - stephens-1843
    - danko-descending-god
    - vargas-descending-god
    - inah-tulum
    - mural-conservation

- id: columns-house
  order: 9
  lat: 20.21484
  lng: -87.4293
  triggerRadiusM: 20
  landmark: columns-house
  photos:
    - { file: columns-house-today.webp, kind: today }
    - { file: columns-house-detail.webp, kind: detail }
    - { file: columns-house-reconstruction.webp, kind: reconstruction }
  sources:
    - danko-palace
    - sakurai-residences
    - mackison-columns
    - stephens-1843

- id: castillo
  order: 10
  lat: 20.21459
  lng: -87.42944
  triggerRadiusM: 20
  landmark: castillo
  photos:
    - { file: castillo-today.webp, kind: today }
    - { file: castillo-detail.webp, kind: detail }
    - { file: castillo-reconstruction.webp, kind: reconstruction }
  sources:
    - inah-tulum
    - stephens-1843
    - athena-castillo
    - veras-map
    - lighthouse-project

- id: frescoes-temple
  order: 11
  lat: 20.21472
  lng: -87.42972
  triggerRadiusM: 20
  landmark: frescoes-temple
  photos:
    - { file: frescoes-temple-today.webp, kind: today }
    - { file: frescoes-temple-detail.webp, kind: detail }
    - { file: frescoes-temple-reconstruction.webp, kind: reconstruction }
  sources:
    - stephens-1843
    - athena-frescoes
    - danko-palace
    - sakurai-art
    - reveal-frescoes
    - hofmann-murals
    - ix-chel

- id: chultun-house
  order: 12
  lat: 20.21483
  lng: -87.43001
  triggerRadiusM: 20
  landmark: chultun-house
  photos:
    - { file: chultun-house-today.webp, kind: today }
    - { file: chultun-house-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - chultun-encyclopedia
    - chultun-construction
    - chultun-puuc
    - chultun-2024
    - vargas-descending-god

- id: initial-series-temple
  order: 13
  lat: 20.21426
  lng: -87.42917
  landmark: initial-series-temple
  photos:
    - { file: initial-series-temple-today.webp, kind: today }
    - { file: initial-series-temple-detail.webp, kind: detail }
  sources:
    - stela-1
    - long-count
    - long-count-periods
    - maya-numerals
    - morley-hieroglyphs
    - dresden-calendars

- id: clifftop
  order: 14
  lat: 20.21445
  lng: -87.42878
  photos:
    - { file: clifftop-today.webp, kind: today }
    - { file: clifftop-detail.webp, kind: detail }
  sources:
    - paxton-venus
    - dresden-calendars
    - sprajc-equinox
    - sprajc-moon
    - stephens-1843
    - unam-tulum

- id: sea-temple
  order: 15
  lat: 20.21326
  lng: -87.42921
  landmark: sea-temple
  photos:
    - { file: sea-temple-today.webp, kind: today }
    - { file: sea-temple-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - kimbell-conch
    - tulum-chronology

- id: south-gate
  order: 16
  lat: 20.21328
  lng: -87.43032
  triggerRadiusM: 30
  photos:
    - { file: south-gate-today.webp, kind: today }
    - { file: south-gate-detail.webp, kind: detail }
  sources:
    - stephens-1843
    - le-plongeon-1886
    - caste-war
    - rosado-santana-uicab
    - maria-uicab
    - census-2020
    - mayan-languages
    - maya-greetings
    - sacbe
    - tulum-chronology
    - east-coast-style
    - lothrop-1924
