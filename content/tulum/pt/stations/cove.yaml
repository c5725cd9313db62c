title: A enseada
narration: |
  Olhe lá embaixo, onde a rocha se abre e uma língua de areia avança do mar.
  Ao longo destas falésias, é aqui que fica fácil desembarcar.
  Pode muito bem ter sido o porto de Tulum, e a razão de existir uma cidade aqui.

  Sabemos que tipo de barco imaginar porque um menino de treze anos viu um, e mais tarde o descreveu.
  Ele se chamava Fernando, e seu pai era Cristóvão Colombo.
  Em 1502, na costa de Honduras, eles encontraram uma canoa de mercadores, muito provavelmente maia.
  Era comprida como uma galé, tinha mais de dois metros de largura e era escavada num só tronco.
  Vinte e cinco homens remavam.
  No meio, sob um toldo de folhas de palmeira, iam mulheres e crianças, com a carga empilhada em volta.

  Os espanhóis tomaram a canoa e reviraram as mercadorias, e ninguém a bordo resistiu.
  Até que uns grãozinhos marrons se espalharam, e os mercadores esqueceram o medo.
  Correram para catar tudo, contou Fernando, como se tivessem deixado cair os próprios olhos.
  Os grãos eram de cacau, a semente que nos dá o chocolate.
  Aqui, todo mundo sabia quanto valiam.

  Agora imagine uma canoa dessas deslizando até esta areia.
  Descarregue o cacau, o algodão, os guizos de cobre, o jade e o vidro vulcânico negro das montanhas da Guatemala.
  Alguém ficou rico com tudo isso.
  Afaste-se do mar para conhecer um forte candidato, e siga até a Casa do Halach Uinic.
background: >-
  A enseada é conhecida pelo nome espanhol, La Caleta. Além de mercadores, pescadores também podem
  ter partido dela. Tulum tinha rotas por terra e por mar, e os achados da cidade incluem sílex e
  cerâmica de Yucatán, ao lado de jade e obsidiana da Guatemala.
architecture: >-
  O desembarcadouro é natural: uma abertura de areia numa falésia de calcário. As construções
  sagradas da cidade ficam bem perto, dos dois lados, com o Templo do Deus do Vento no promontório
  norte e o recinto do Castillo ao sul. Quem desembarcava aqui já estava dentro da muralha.
significance: >-
  Os maias não tinham animais de carga, por isso as mercadorias que iam por terra seguiam nas
  costas de carregadores. Uma canoa grande levava muito mais. O comércio marítimo ligava as
  cidades desta costa a Honduras e ao golfo do México, e estilos de arte e de culto podiam viajar
  com a carga.
facts:
  - A enseada foi fechada aos visitantes para proteger a desova das tartarugas marinhas.
  - Colombo encontrou a canoa na ilha de Guanaja, em sua quarta e última viagem.
  - Fernando comparou o toldo da canoa ao de uma gôndola veneziana.
captions:
  cove-today.webp: Rastros de tartaruga cruzam a areia clara de uma pequena enseada entre falésias de calcário.
  cove-detail.webp: Representação artística de remadores chegando à enseada com uma canoa carregada de mercadorias.
