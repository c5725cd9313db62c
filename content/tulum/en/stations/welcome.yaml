title: Welcome to the City of Dawn
narration: |
  In 1518, Spanish ships came sailing down this coast.
  Toward sunset they passed a town so large that Seville, one man wrote, would have seemed no bigger and no better.
  It had a very high tower.
  On the shore, a crowd raised and lowered two banners, calling the strangers in.
  The ships sailed on.

  That town was probably this one, and today you get to go inside.
  Welcome to Tulum.
  Look through the trees beside the path for a long bank of grey stone.
  That is the city wall, and wall is what the word Tulum means.
  The people who lived behind it seem to have called their home Zama, or dawn, for it faces the sunrise.
  They were Maya, and they built most of what you will see between 1200 and 1450.
  By then, many Maya cities of the southern forests had lain empty for centuries, while this coast was busy with trade.

  Our walk has sixteen stations, in just over a kilometre.
  Each story starts by itself as you arrive, so your phone can stay in your pocket.
  When you hear my voice, stop, find some shade, and listen to the end before you walk on.
  I will keep you less than two minutes, and then tell you where to go.
  Please stay behind the ropes, and leave the climbing to the iguanas.
  Now follow the path north, outside the city, to our next station, the Wall and Watchtower.
background: >-
  Tulum belongs to the Late Postclassic, the last period of Maya history before the Spanish
  invasion. Maya farmers had by then lived in villages for well over two thousand years. The town
  outlasted the first Spanish voyages by some decades, and was empty by the late sixteenth
  century.
architecture: >-
  The buildings follow the East Coast style of the Yucatán Peninsula. Look for low platforms,
  narrow doorways, walls that flare outward and two bands of moulding below the roof. Wider
  entrances are divided by columns. Much of the rough stone that you see was once hidden under
  plaster and paint.
significance: >-
  Maya civilization is often said to have ended around 900, when many southern cities were
  abandoned. Most of Tulum was built at least three centuries later. Its temples, murals and
  imported goods show what Maya life had become by the time Europeans first saw it.
facts:
  - The town stands on a limestone cliff about 12 metres high.
  - Juan de Grijalva led the voyage of 1518, and Juan Díaz wrote the account of it.
  - The land around the ruins has been a national park since 1981.
  - 'Sacbé, the name of this guide, means “white road”: a raised, paved Maya causeway.'
captions:
  welcome-today.webp: A white path runs in the shade of trees outside the west wall, where an iguana rests on the stones.
  welcome-detail.webp: An artist’s impression of the painted town on its cliff at dawn, with a Spanish ship of 1518 offshore.
