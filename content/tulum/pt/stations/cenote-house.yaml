title: Casa do Cenote
narration: |
  Pense na sua viagem até Tulum e tente lembrar se cruzou algum rio.
  É quase certo que não.
  Aqui chove bastante, mas o chão é de calcário e bebe como uma esponja.
  Os rios correm por baixo, no escuro, por cavernas inundadas, até chegar ao mar.

  Agora ache a casa de pedra perto da muralha norte e olhe para a rocha embaixo dela.
  Aquela abertura escura é um cenote.
  Aqui o teto de uma caverna cedeu, e dá para chegar até a água.
  A palavra é o que os ouvidos espanhóis entenderam do nome maia desses poços.
  Há milhares espalhados pela península, e os maias se instalaram junto deles como outros povos à beira dos rios.

  Este ficava dentro da muralha, o que seria um alívio em caso de cerco.
  Quando Stephens veio, ainda conseguiu ver os restos dos degraus que desciam até lá.
  Imagine descer com um pote vazio, saindo do sol forte para o frescor, e depois subir com o pote cheio.
  Ele achou a água meio salgada, e o grupo preferiu beber da cavidade de uma rocha ali perto.

  Para os maias, esses degraus também levavam a outro lugar.
  O cenote era uma porta para o mundo subterrâneo, onde os mortos iam encontrar seus deuses e ancestrais.
  Assim, a tarefa diária de buscar água levava você à beira de outro mundo.

  Da água, passamos para o ar.
  Siga a curva do caminho até o Templo do Deus do Vento.
background: >-
  A península de Yucatán é um antigo fundo de mar, formado em grande parte por coral e outros
  calcários marinhos. Quando o nível do mar baixou, a água da chuva entrou pelas fendas e escavou
  cavernas. Alguns cenotes têm água doce e salgada, que se encontram num limite chamado haloclina.
architecture: >-
  A casa mede cerca de 11 por 10 metros e fica perto do portão nordeste, com o cenote num dos
  cantos. Divide-se em dois cômodos principais e dois menores. Os tetos já tinham desabado quando
  Stephens descreveu a construção, em 1842.
significance: >-
  Uma fonte de água dentro da muralha devia ser valiosa para uma cidade construída para se
  defender. Os cenotes também eram locais de cerimônia. Uma casa de alvenaria bem ao lado deste
  sugere que o acesso a ele era importante, embora ninguém saiba quem o controlava.
facts:
  - A palavra maia que deu origem a “cenote” se escreve ts’onot ou dzonot.
  - Às vezes os maias alargavam a boca das cavernas para facilitar o acesso à água.
  - 'Chichén Itzá deve seu nome a um cenote: “na boca do poço dos itzás”.'
  - Os arqueólogos conhecem a casa como Estrutura 35.
captions:
  cenote-house-today.webp: Uma casa de pedra parcialmente em ruínas se apoia numa saliência de calcário, sobre a boca escura de uma caverna.
  cenote-house-detail.webp: Uma representação artística em corte mostra a casa, o calcário sob ela e os degraus que descem até a água.
