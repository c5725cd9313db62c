title: Templo do Mar
narration: |
  Depois do Castillo, é fácil passar direto por este aqui.
  Procure entre os arbustos, perto da falésia, uma sala simples de pedra, com uma só porta.
  Não chega a cinco metros de comprimento.
  Mas uma pequena construção neste ponto, muito provavelmente esta, tirou uma dúvida de Stephens.

  Em outras salas de Tulum, ele tinha visto buracos no alto das paredes e uma camada de entulho no chão.
  Suspeitava de tetos planos, mas todos tinham desabado.
  Então entrou abaixado por uma porta, olhou para cima e achou um ainda no lugar.
  Quatro vigas de madeira iam de parede a parede.
  Sobre elas se cruzavam varas mais finas, tão juntas que se tocavam, e por cima havia uma grossa camada de argamassa e pedrinhas.
  De algum jeito, aquela madeira tinha resistido à umidade, aos insetos e às tempestades.

  Ele notou mais duas coisas.
  De cada lado da entrada, havia grandes conchas embutidas na parede, para segurar a porta, pensou ele.
  E na parede do fundo havia um altar, com uma pedra tosca e triangular em cima.
  A cidade estava vazia fazia uns duzentos e cinquenta anos, e a floresta cobria suas ruas.
  Mas aquela pedra parecia ter sido usada não muito tempo antes.
  Stephens tomou nota e foi cuidar de outras coisas.
  Parece que alguém ainda sabia o caminho.

  Guarde essa ideia enquanto segue a muralha, de costas para o mar, até nossa última parada, o Portão Sul.
background: >-
  O nome Templo do Mar é moderno. Stephens descreveu uma construção sem nome na beira da falésia,
  perto do canto sudeste da muralha, e a assinalou em sua planta por causa do teto de madeira. A
  posição coincide com a deste templo, embora a identificação não seja certa.
architecture: >-
  A sala que Stephens mediu tinha cerca de 4,6 por 3 metros, e pouco mais de 2 metros de altura
  por dentro. As vigas principais tinham uns 15 centímetros de espessura, e as varas atravessadas
  sobre elas, a metade. A argamassa tinha sido espalhada úmida e endurecido numa única laje
  maciça.
significance: >-
  A arquitetura maia é conhecida sobretudo pela abóbada de pedra, em parte porque os tetos de
  madeira raramente sobrevivem. Este explica por que os palácios de Tulum estão hoje a céu aberto,
  enquanto os templos abobadados continuam cobertos. Quando as vigas apodreciam, o teto inteiro
  vinha abaixo.
facts:
  - No pensamento maia, o mar do leste era a origem das nuvens de chuva.
  - O búzio simbolizava o mar, o sopro e o vento, e era tocado como trombeta.
  - Os arqueólogos conhecem o templo como Estrutura 54.
captions:
  sea-temple-today.webp: O Templo do Mar, uma sala de pedra pequena e simples, fica em meio aos arbustos da falésia.
  sea-temple-detail.webp: Representação artística da entrada tomada pelo mato, como Stephens a encontrou, com grandes conchas dos lados e um altar lá dentro.
