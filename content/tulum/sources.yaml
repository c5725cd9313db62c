# What the text rests on. stations.yaml cites these by id.
# Stephens's account of the buildings was read in full; of most web pages, only the opening.

# Tulum: first-hand accounts, scholarship and official descriptions
- id: stephens-1843
  title: John L. Stephens, Incidents of Travel in Yucatan, vol. II (1843), chapters 21 and 22
  url: https://github.com/GITenberg/Incidents-of-Travel-in-Yucatan-Vol.-II._33130
- id: le-plongeon-1886
  title: Alice D. Le Plongeon, Here and There in Yucatan (1886), page 65
  url: https://en.wikisource.org/wiki/Page:Here_and_there_in_Yucatan_-_miscellanies_(IA_herethereinyucat00lepl_0).djvu/77
- id: lothrop-1924
  title: Samuel K. Lothrop, Tulum (Carnegie Institution, 1924), title and contents only
  url: https://scribd.com/document/483668417/tulum-lothrop-1924-pdf
- id: inah-tulum
  title: National Institute of Anthropology and History (INAH), the buildings of Tulum
  url: https://lugares.inah.gob.mx/en/pagina-de-elemento/2799
- id: vargas-descending-god
  title: Ernesto Vargas Pacheco (UNAM), El Dios Descendente en Tulum
  url: https://www.holatulum.com/el-dios-descendente-en-tulum/
- id: lighthouse-project
  title: El Castillo and the Lighthouse Theory, a participant’s account
  url: http://czmmarketing.com/miscellenea/peninsula-history/el-castillo-lighthouse-theory/
- id: danko-wall
  title: Stephen J. Danko, site panels for the wall and the House of the Northwest
  url: http://stephendanko.com/blog/15672
- id: danko-palace
  title: Stephen J. Danko, site panels for the Temple of the Frescoes and the Palace
  url: https://stephendanko.com/blog/15695
- id: danko-descending-god
  title: Stephen J. Danko, site panel for the Temple of the Descending God
  url: https://stephendanko.com/blog/15701

# Tulum: news of excavation and conservation
- id: cave-2023
  title: Riviera Maya News, human remains in a sealed chamber at Tulum (2023)
  url: https://riviera-maya-news.com/archaeologists-discover-ancient-human-remains-inside-sealed-chamber-in-tulum/2023.html
- id: cave-excavation
  title: Soy Laguna Noticias, the excavation of the Tulum cave
  url: https://soylagunanoticias.com/?p=6666
- id: cave-offerings
  title: Valle Bravo Digital, the offerings in the Tulum cave
  url: https://vallebravodigital.com/el-inah-investiga-el-misterio-de-una-cueva-prehispanica-hallada-en-tulum
- id: chultun-2024
  title: La Brújula Verde, a chultun found inside a building at Tulum (2024)
  url: https://www.labrujulaverde.com/en/2024/04/chultun-discovered-for-the-first-time-inside-a-building-in-the-mayan-city-of-tulum/
- id: mural-conservation
  title: El Heraldo de México, conserving the murals of Tulum (2018)
  url: https://heraldodemexico.com.mx/cultura/2018/4/25/dan-mantenimiento-mural-de-zona-arqueologica-de-tulum-38535.html

# Tulum: reference and travel pages
- id: unam-tulum
  title: UNAM, visitor information on Tulum
  url: http://femto13.unam.mx/venue/travel-information/tulum-2/
- id: world-history-tulum
  title: World History Encyclopedia, Tulum
  url: https://worldhistory.org/trans/pt/1-13591/tulum
- id: tulum-chronology
  title: TrekEarth, notes on the history of Tulum
  url: https://en.trekearth.com/gallery/North_America/Mexico/Southeast/Quintana_Roo/Tulum/photo1107675.htm
- id: east-coast-style
  title: World Peacefull, notes on the history and architecture of Tulum
  url: https://www.worldpeacefull.com/travelling-the-world-for-peace-albums/mexico-tulum-sacred-site/
- id: mundo-maya-tulum
  title: Mundo Maya, Tulum
  url: http://mundomaya.travel/en/arqueologia-maya/item/tulum.html?category_id=35
- id: veras-map
  title: Editorial Verás, annotated map of Tulum
  url: https://maps.editorialveras.com/mapa/es-mapa-tulum
- id: athena-castillo
  title: Athena Review, the Castillo at Tulum
  url: http://www.athenapub.com/tulcast1.htm
- id: athena-frescoes
  title: Athena Review, the Temple of the Frescoes
  url: http://www.athenapub.com/tulfres1.htm
- id: sakurai-residences
  title: Scott Sakurai, Tulum’s residential buildings (1997)
  url: http://geocities.cmolabs.net/YAHOOIDS/R/a/RainForest/Vines/4273/tindex2.htm
- id: sakurai-art
  title: Scott Sakurai, Tulum’s art and decoration (1997)
  url: http://reocities.com/RainForest/Vines/4273/tindex4.htm
- id: mackison-columns
  title: Bo Mackison, notes on the House of the Columns (2008)
  url: http://bomackison.com/tag/mayan-ruins
- id: hofmann-murals
  title: Dirk Hofmann, travel notes on Tulum and its murals
  url: http://dirkhofmann.ddns.net/mmexiko9.htm
- id: reveal-frescoes
  title: Reveal World, the Temple of the Frescoes
  url: https://reveal.world/en/story/the-temple-of-frescoes-in-tulum-held-significant-social-and-religious-importance
- id: reveal-wind-temple
  title: Reveal World, the Temple of the Wind God
  url: https://reveal.world/en/story/the-temple-of-the-wind-god-in-tulum-is-one-of-the-most-photographed-buildings-at
- id: cove-turtles
  title: Burnsland, the Temple of the Wind God and its beach
  url: https://pages.burnsland.com/posts/temple-god-of-wind-tulum-mexico/
- id: stela-1
  title: Wikipedia, Tulum Stela 1
  url: https://en.wikipedia.org/wiki/Tulum_Stela_1

# The visit tips in <language>/site.yaml
- id: jaguar-park-rules
  title: Riviera Maya News, entry rules of Tulum’s Jaguar Park
  url: https://www.rivieramayanews.mx/tulums-jaguar-park-paid-entry-no-coolers-and-strict-supervision

# Calendars and astronomy
- id: sprajc-moon
  title: Ivan Šprajc, Lunar Alignments in Mesoamerican Architecture, abstract
  url: http://notebooks.drustvo-antropologov.si/Notebooks/article/view/133
- id: sprajc-equinox
  title: Ivan Šprajc, Equinoctial Sun and Astronomical Alignments in Mesoamerican Architecture (2021), abstract
  url: https://www.cambridge.org/core/journals/ancient-mesoamerica/article/equinoctial-sun-and-astronomical-alignments-in-mesoamerican-architecture-fiction-and-fact/4DFE69BA5460E3984774283E601066D5
- id: paxton-venus
  title: Merideth Paxton, solar iconography in the Venus table of the Dresden Codex (1997)
  url: http://equiponaya.com.ar/congresos/contenido/49CAI/Paxton.htm
- id: dresden-calendars
  title: J. Giesen, The Dresden Maya Codex
  url: http://jgiesen.de/maya/index.html
- id: morley-hieroglyphs
  title: Sylvanus G. Morley, An Introduction to the Study of the Maya Hieroglyphs
  url: https://bitlit.ru/page/en/sylvanus-griswold-morley/an-introduction-to-the-study-of-the-maya-hieroglyphs/117
- id: long-count
  title: WikiMili, Mesoamerican Long Count calendar
  url: https://wikimili.com/en/Mesoamerican_Long_Count_calendar
- id: long-count-periods
  title: LiquiSearch, Long Count periods
  url: https://www.liquisearch.com/mesoamerican_long_count_calendar/long_count_periods
- id: maya-numerals
  title: Wikipedia, Maya numerals
  url: https://www.wikiwand.com/en/Maya_numerals

# Daily life, trade and religion
- id: maya-overview
  title: IAS Point, an outline of Maya history
  url: https://iaspoint.com/study-sheds-light-on-mayas-maize-fortification-indoor-toilets
- id: sacbe
  title: Wikipedia, Sacbe
  url: https://en.wikipedia.org/wiki/Sacbe
- id: coe-houston-maize
  title: Michael D. Coe and Stephen Houston, The Maya (2022), excerpt on maize
  url: https://mormonr.org/records/dfLpvg-0R3oG1
- id: nixtamalization
  title: Down To Earth, how the Maya prepared maize (2022)
  url: https://www.downtoearth.org.in/news/food/new-evidence-emerges-on-how-mayas-fortified-maize-built-indoor-toilets-83260
- id: popol-vuh
  title: The creation story of the Popol Vuh, a summary
  url: http://oneprayer.org/mayan_creation_myth.html
- id: hearthstones
  title: Janice Van Cleve (Mexicolore), the turtle and the hearthstones
  url: https://new.mexicolore.co.uk/maya/home/turtle-and-hearthstones
- id: water-history
  title: WaterHistory.org, Aguadas, Cenotes, and Chultuns
  url: http://waterhistory.org/histories/aguadas
- id: cenotes
  title: Underground Sinkholes, an introduction to cenotes
  url: http://www.tiandthemagicalkey.com/sinkholes.html
- id: chultun-encyclopedia
  title: Yucatán en el tiempo, Chultún
  url: https://enciclopediayet.com/chultun
- id: chultun-puuc
  title: Hanksville, the chultuns of the Puuc hills
  url: http://hanksville.org/yucatan/chultun.html
- id: chultun-construction
  title: MayaRuins.com, how a chultun was dug
  url: https://mayaruins.com/chicanna/c4_073.html
- id: halach-uinik
  title: Yucatán en el tiempo, Halach Uinik
  url: https://enciclopediayet.com/halach-uinik
- id: ix-chel
  title: Yucatán en el tiempo, Ix Chel
  url: https://enciclopediayet.com/ix-chel
- id: inah-ehecatl
  title: INAH, Ehécatl, el soplo de vida
  url: https://inah.gob.mx/foto-del-dia/ehecatl-el-soplo-de-vida
- id: smithsonian-ehecatl
  title: National Museum of the American Indian, Ehecatl, the wind god
  url: https://americanindian.si.edu/exhibitions/infinityofnations/meso-carib/092874.html
- id: miniature-shrines
  title: Punta Laguna, Miniature Masonry Shrines
  url: https://puntalagunamx.com/miniature-masonry-shrines
- id: lorenzen-shrines
  title: Karl J. Lorenzen, Ancestor Deification in Ancient Maya Ritual and Religion
  url: https://issuu.com/lorenzen/docs/ancestor.deification
- id: kimbell-conch
  title: Kimbell Art Museum, Conch Shell Trumpet
  url: https://kimbellart.org/collection/ap-198411
- id: columbus-canoe
  title: Ferdinand Columbus’s account of the trading canoe of 1502, excerpt
  url: http://moriancumr.blogspot.com/2011/03/columbus-captures-canoe.html
- id: clendinnen-cacao
  title: Inga Clendinnen, Ambivalent Conquests (1987), excerpt on the spilled cacao
  url: https://santiagomontoya.com/portfolio/chocolate/
- id: temple-columbus
  title: Robert D. Temple, Columbus Meets the Maya and Chocolate (2014)
  url: http://www.theyucatantimes.com/2014/04/columbus-meets-the-maya-and-chocolate/

# The Caste War and the Maya today
- id: caste-war
  title: Mexicanist, The Caste War and the Talking Cross
  url: https://www.mexicanist.com/l/the-caste-war-and-the-talking-cross/
- id: rosado-santana-uicab
  title: Georgina Rosado Rosado and Landy Santana Rivas, María Uicab (2008), abstract
  url: https://docslib.org/doc/2110222/mar%C3%ADa-uicab-reina-sacerdotisa-y-jefa-militar-de-los-mayas-rebeldes-de-yucat%C3%A1n-1863-1875
- id: maria-uicab
  title: Wikipedia, María Uicab
  url: https://en.wikipedia.org/wiki/Mar%C3%ADa_Uicab
- id: census-2020
  title: Miguel Güémez Pineda, the Maya language in Mexico’s census of 2020
  url: https://sipse.com/novedades-yucatan/columna-miguel-guemez-pineda-yucatequismos-390872.html
- id: mayan-languages
  title: List of Mayan languages and their speakers
  url: http://cryer.org.uk/List_of_Mayan_languages
- id: maya-greetings
  title: Posta, how people greet each other in Maya
  url: https://posta.com.mx/mexico/dia-mundial-del-saludo-como-se-saludan-en-maya/vl1635124
