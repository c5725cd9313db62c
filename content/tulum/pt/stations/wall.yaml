title: A muralha e a torre de vigia
narration: |
  Ache o canto onde a muralha vira para o mar e olhe para cima.
  A salinha quadrada lá no alto é conhecida como torre de vigia.
  Daqui, a muralha segue quase quatrocentos metros para o sul, até outra torre igual.
  De cada torre, ela continua rumo à costa.
  Já são três lados, e a falésia cuida do quarto.
  Agora repare nas pedras: brutas, achatadas e empilhadas sem argamassa.

  Em 1842, o escritor americano John Lloyd Stephens esteve aqui com um artista inglês, Frederick Catherwood.
  Vamos encontrar os dois muitas vezes hoje.
  Por todo o Yucatán, tinham ouvido falar de cidades muradas, sem achar uma que os convencesse.
  Até que um jovem guia local os trouxe pela floresta, direto para cá.
  O mato era fechado demais para esticar a trena, então eles subiram e mediram por cima, cortando espinhos o dia inteiro.

  Numa das torres, acharam algo que você talvez não espere num posto de guarda: um altar.
  Pode ser que quem vigiava lá em cima também rezasse.
  A própria muralha parece ter tido duas funções.
  Barrava os inimigos e demarcava um solo sagrado, onde governantes e sacerdotes viviam separados dos demais.

  Havia só cinco entradas, todas estreitas, e você está prestes a passar por uma.
  Siga o caminho, contorne o canto e atravesse o portão, até a Casa do Noroeste.
background: >-
  Stephens e Catherwood começaram a medição na falésia a sudeste e deram a volta até chegar de
  novo ao mar. As árvores escondiam tanto a cidade que eles só perceberam seu traçado ao desenhar
  a planta: um retângulo, com o Castillo no centro do lado voltado para o mar.
architecture: >-
  A muralha cerca uma área de uns 380 por 170 metros. Tem aproximadamente 4 metros de altura e 6
  de espessura, embora os números publicados variem. Dois portões se abrem para o norte, dois para
  o sul e um para o oeste. As torres ficam nos dois cantos mais afastados do mar, alguns degraus
  acima da muralha.
significance: >-
  O recinto abrigava o centro de um povoado muito maior. O governo e as cerimônias aconteciam do
  lado de dentro, enquanto as pessoas de posição mais modesta moravam fora. Os vestígios que
  deixaram se estendem por vários quilômetros, de modo que o caminho fora da muralha já atravessa
  parte da cidade antiga.
facts:
  - Pela medição de Stephens, a muralha inteira tinha 2.800 pés, cerca de 850 metros.
  - A torre sudoeste é um quadrado de 3,7 metros de lado e tem duas portas.
  - Em 1842, agaves espinhosos cresciam no alto da muralha.
captions:
  wall-today.webp: Uma pequena torre de vigia quadrada se ergue no canto noroeste da muralha de pedra cinza.
  wall-detail.webp: Representação artística de Tulum vista do alto, com três trechos de muralha, cinco portões, duas torres e o mar como quarto lado.
