title: Casa do Noroeste
narration: |
  Você está dentro da cidade, e a primeira coisa que encontra é o lar de alguém.
  Procure a construção baixa e sem teto, perto do portão.
  Paredes e colunas de pedra sugerem uma família de certa importância.
  Muita gente, mesmo dentro da muralha, vivia em casas de varas e palha, sobre plataformas baixas.
  As casas apodreceram há muito tempo, mas pelo caminho você vai ver as plataformas na grama.

  Vamos reerguer uma por um instante, numa manhã de seiscentos anos atrás.
  Pelo telhado de palha escapa a fumaça de um fogo aceso entre três pedras.
  Ajoelhada diante de uma laje, uma mulher mói o milho que ferveu com um pouco de cal.
  Esse som de pedra raspando vem de todas as casas em volta.
  A massa vai virar tamales ou tortilhas, para comer com feijão, abóbora e pimenta.

  O milho era tão importante que os maias das terras altas da Guatemala contaram esta história, num livro chamado Popol Vuh.
  Os deuses queriam criaturas que falassem com eles e os honrassem.
  Fizeram gente de barro, e a gente de barro se desmanchou.
  Tentaram com madeira, mas essa gente esqueceu seus criadores, e até as próprias panelas se revoltaram contra ela.
  Os sobreviventes fugiram para as árvores e viraram macacos.
  Por fim, os deuses tentaram com massa de milho, e essa gente somos nós.

  Toda cozinha precisa de água, então pegue o caminho em direção ao mar, até a Casa do Cenote.
background: >-
  Esta casa deve o nome apenas à sua posição no recinto, e ninguém sabe quem morou nela. O espaço
  dentro da muralha era reservado a pessoas de alta posição. Até as plataformas simples dos
  arredores sustentavam casas de famílias importantes o bastante para morar perto dos templos.
architecture: >-
  A construção lembra a Casa do Chultun, mais adiante neste passeio, que tem base elevada e
  entrada dividida por colunas. Algumas plataformas de casas parecem inclinadas. O terreno dentro
  da muralha afunda como uma tigela rasa, e muitas delas foram construídas nas encostas.
significance: >-
  A casa maia era também um pequeno modelo do universo. As inscrições contam que os deuses deram
  início ao mundo atual assentando três pedras, muitas vezes interpretadas como um fogão. A
  tradição maia também vê as três pedras do fogão entre as estrelas de Órion, e a nebulosa no meio
  delas é o fogo.
facts:
  - O cozimento do milho com cal, chamado nixtamalização, solta a casca e deixa o grão mais nutritivo.
  - A laje de moer se chama metate, e a pedra que se segura nas mãos, mano.
  - As tortilhas podem ter chegado tarde aos maias, vindas de outras partes do México.
  - Os arqueólogos conhecem a casa como Estrutura 34.
captions:
  northwest-house-today.webp: Uma casa de pedra baixa, sem teto e com duas colunas, fica logo depois do portão noroeste.
  northwest-house-detail.webp: Representação artística de uma moradia maia, com casas de varas e palha sobre plataformas baixas, milho, um fogão de pedras e uma pedra de moer.
