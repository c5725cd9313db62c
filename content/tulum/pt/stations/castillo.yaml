title: El Castillo
narration: |
  Fique de frente para o mar e suba com os olhos a grande escadaria.
  Este é El Castillo, o castelo, embora a construção do alto seja um templo.
  As duas colunas da entrada parecem lisas daqui, mas são serpentes.
  Acima delas, um nicho guarda os restos de outro deus mergulhador.
  Agora olhe as alas mais baixas, dos dois lados.
  São as pontas de uma construção mais antiga, cujo centro está enterrado sob a nova.

  Stephens e Catherwood encontraram esses degraus cobertos de árvores.
  Os barqueiros abriram caminho até o topo, e os viajantes armaram as redes no templo e se instalaram.
  Lamentaram que as portas dessem para a terra, de costas para a vista.
  Naquela noite veio uma tempestade do mar, e eles concluíram que os construtores sabiam o que faziam.
  Os mosquitos levaram três noites para expulsar os dois.

  A parede voltada para o mar é cega, a não ser por duas pequenas aberturas, que têm sua própria história.
  Ao largo, há um recife de coral capaz de rasgar uma canoa no escuro.
  Imagine acender um fogo dentro do templo.
  A parede é tão grossa que um remador só veria as duas luzes se estivesse alinhado com elas, e essa linha poderia indicar uma passagem no recife.
  Nos anos 1980, pesquisadores pegaram emprestada uma canoa de tronco para fazer o teste.
  Ainda não se provou que os maias tinham um farol.
  Para Stephens, os buracos só deixavam entrar a brisa.

  Agora afaste-se do mar, até o Templo dos Afrescos.
background: >-
  O Castillo domina um recinto interno de doze estruturas, separado da cidade por um muro baixo.
  Seu pátio era lugar de cerimônias públicas e danças. Se os navegadores espanhóis de 1518 viram
  mesmo Tulum, esta era provavelmente a torre alta que eles relataram.
architecture: >-
  A construção cresceu em etapas até chegar a cerca de 30 metros de largura e 12 de altura, dos
  quais 7,5 são da plataforma. O templo tem duas salas abobadadas, com bancos ao longo das
  paredes, e máscaras de estuque nos cantos do friso. Dois pequenos santuários ladeiam o pé da
  escadaria.
significance: >-
  Esta é a construção mais alta de Tulum, e seus construtores aproveitaram a falésia para deixá-la
  ainda mais alta. Ela domina a cidade e a água, e pode ser vista de muito longe no mar. Com ou
  sem fogueiras, devia ser um ponto de referência para as canoas.
facts:
  - A escadaria tem cerca de 9 metros de largura, e Stephens contou 24 degraus.
  - Stephens encontrou marcas vermelhas de mãos nas paredes internas do templo.
  - Catherwood desenhou o Castillo com uma das mãos no bolso, para salvá-la dos mosquitos, e as barras da calça amarradas contra as formigas.
  - A ideia do farol foi proposta por Michael Creamer.
captions:
  castillo-today.webp: Vista do lado da terra, uma escadaria larga e íngreme sobe o Castillo até um templo com três vãos.
  castillo-detail.webp: Representação artística da ideia não comprovada do farol, com duas aberturas minúsculas acesas ao anoitecer na parede do Castillo voltada para o mar.
  castillo-reconstruction.webp: Representação artística do Castillo, rebocado e pintado, por volta de 1450.
