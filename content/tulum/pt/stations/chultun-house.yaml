title: Casa do Chultun
narration: |
  Ache a casa comprida e sem teto, entre você e o Templo dos Afrescos.
  Quando Stephens conseguiu entrar, havia árvores crescendo no piso.
  Acredita-se que a plataforma baixa, logo ao sul, era um local de sepultamento.
  Mas a casa deve o nome a algo que passa despercebido: um buraco no chão.

  Chultun é uma cisterna maia, e a receita é esta.
  Abra no calcário uma boca mais ou menos da largura dos seus ombros.
  Atravesse a crosta dura até a rocha mais macia, e cave para os lados até ficar de pé dentro de uma garrafa gigante.
  Passe reboco nas paredes, para que segurem a água.
  Saia e pavimente o chão em volta do gargalo, com um leve caimento para dentro.
  Ponha uma tampa de pedra e espere a estação das chuvas.

  Em Tulum, os arqueólogos conhecem dois que parecem ter captado água assim.
  Com um cenote dentro da muralha, poucos já bastavam.
  Mas do outro lado da península, nas colinas em volta de Uxmal, a água subterrânea fica a mais de sessenta metros de profundidade.
  Lá os maias cavaram milhares, e cidades inteiras atravessavam a seca com chuva armazenada.
  Às vezes, antes de sair pela última vez, o pedreiro modelava uma rãzinha na parede.
  Depois a água a cobria, e ela ficava lá, no escuro.

  Volte em direção ao Castillo e vire para o sul, até o Templo da Série Inicial.
background: >-
  Esta foi provavelmente a residência de uma família de alta posição. Parece ser uma das três
  construções que o grupo de Stephens encontrou quando estava para deixar Tulum. Ele registrou uma
  figura danificada acima da entrada, e a casa é uma das seis construções da cidade em que se
  conhece um deus descendente.
architecture: >-
  A casa mede cerca de 14 por 8 metros e fica sobre um terraço de 1,8 metro de altura. Uma escada
  central leva a uma entrada com duas colunas. Dentro há dois cômodos compridos e paralelos e
  outro menor, onde Stephens viu um altar que, para ele, servia para queimar copal.
significance: >-
  Armazenar a chuva permitiu aos maias viver onde não havia rio, lago nem cenote. As cidades
  cavavam cisternas conforme o número de moradores, por isso contá-las dá uma pista sobre a
  população. Um chultun que já não retinha água podia ganhar uma segunda vida como depósito de
  milho.
facts:
  - A casa fica a cerca de 16 metros do Templo dos Afrescos.
  - Em outras partes de Yucatán, os grandes chultuns comportavam 30.000 litros ou mais.
  - Algumas tampas tinham quatro canais entalhados para deixar a chuva passar.
  - Os arqueólogos conhecem a casa como Estrutura 20.
captions:
  chultun-house-today.webp: A Casa do Chultun, comprida e sem teto, fica ao lado de uma plataforma funerária baixa.
  chultun-house-detail.webp: Uma representação artística em corte mostra a chuva escorrendo para um chultun em forma de garrafa, escavado na rocha.
