title: Templo da Série Inicial
narration: |
  Aqui está uma construção pequena com um grande enigma.
  Procure o templo de uma só sala, logo ao sul do Castillo.
  Perto dele, Stephens e Catherwood acharam os pedaços de uma laje esculpida, do tipo que chamamos de estela.
  Ela mostra um nobre em trajes de gala, cercado de hieróglifos, e entre os hieróglifos há uma data.

  Os maias eram rigorosos com as datas.
  Contavam cada dia desde a criação do mundo atual, há mais de cinco mil anos.
  Os dias eram agrupados em vintenas, depois em anos, depois em vintenas de anos, e assim por diante.
  Chamamos isso de Contagem Longa e, quando ela abre uma inscrição, de Série Inicial.
  Um ponto valia um, e uma barra, cinco.
  Havia até um sinal para o zero.

  Faça as contas desta pedra, e você chega ao ano 564.
  E aí está o enigma, porque são mais de seiscentos anos antes das construções à sua volta.
  Terá existido aqui uma cidade mais antiga, da qual quase nada restou?
  Ou será que alguém arrastou a pedra de outra cidade, talvez Cobá, lá longe, floresta adentro?
  Nesse caso, ela já era uma antiguidade quando chegou, e alguém achou que valia tanto suor.
  Depois viajou para mais longe ainda, pois o Museu Britânico, em Londres, a comprou em 1924.

  Para mais aritmética maia, suba pelo caminho até a falésia e o céu dos maias.
background: >-
  O templo deve o nome à Estela 1, que traz a data mais antiga conhecida em Tulum. Às vezes essa
  data é citada como o ano de fundação da cidade, mas uma pedra que pode ter sido trazida de fora
  não serve de prova. A estela pertenceu ao arqueólogo Thomas Gann antes de ir para Londres.
architecture: >-
  O templo é uma única sala pequena, no lado sul do recinto do Castillo. A estela é uma laje de
  calcário de cerca de 1,8 metro de altura, esculpida em baixo-relevo. A água desgastou sua
  superfície, e faltam partes da base.
significance: >-
  As datas da Contagem Longa permitem aos historiadores situar acontecimentos maias no dia exato.
  O sistema caiu em desuso antes da chegada dos espanhóis, substituído por uma contagem mais
  curta. Ele corria ao lado de um calendário ritual de 260 dias e de um ano de 365, que voltavam a
  coincidir a cada 52 anos.
facts:
  - Pelo cálculo mais usado, a Contagem Longa começa em 11 de agosto de 3114 a.C.
  - As unidades da Contagem Longa têm 1, 20, 360, 7.200 e 144.000 dias.
  - O nobre da estela usa o cocar do deus K’awiil e o saiote do deus do milho.
  - Os arqueólogos conhecem o templo como Estrutura 9.
captions:
  initial-series-temple-today.webp: O pequeno Templo da Série Inicial, de uma só sala, fica sobre uma plataforma baixa.
  initial-series-temple-detail.webp: Representação artística da Estela 1, com um nobre de pé entre colunas de glifos e numerais de pontos e barras.
