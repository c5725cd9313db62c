title: Boas-vindas à Cidade do Amanhecer
narration: |
  Em 1518, navios espanhóis vinham descendo esta costa.
  Perto do pôr do sol, passaram por uma cidade tão grande que Sevilha, escreveu um dos homens, não pareceria maior nem melhor.
  Tinha uma torre muito alta.
  Na praia, uma multidão erguia e baixava duas bandeiras, chamando os forasteiros.
  Os navios seguiram viagem.

  Aquela cidade provavelmente era esta, e hoje você vai poder entrar.
  Boas-vindas a Tulum.
  Procure entre as árvores, ao lado do caminho, um longo paredão de pedra cinza.
  É a muralha da cidade, e muralha é o que a palavra Tulum quer dizer.
  Parece que os moradores chamavam o lugar de Zamá, ou amanhecer, porque ele fica de frente para o nascente.
  Eram maias, e construíram quase tudo o que você vai ver entre 1200 e 1450.
  Àquela altura, muitas cidades maias das florestas do sul estavam vazias havia séculos, enquanto o comércio fervilhava nesta costa.

  Nosso passeio tem dezesseis paradas, em pouco mais de um quilômetro.
  Cada história começa sozinha quando você chega, então o celular pode ficar no bolso.
  Quando ouvir minha voz, pare, ache uma sombra e escute até o fim antes de seguir.
  Vou tomar menos de dois minutos do seu tempo, e depois digo para onde ir.
  Por favor, não ultrapasse as cordas, e deixe as escaladas para as iguanas.
  Agora siga o caminho para o norte, por fora da cidade, até a próxima parada: a muralha e a torre de vigia.
background: >-
  Tulum pertence ao Pós-Clássico Tardio, o último período da história maia antes da invasão
  espanhola. Àquela altura, os agricultores maias já viviam em aldeias havia bem mais de dois mil
  anos. A cidade sobreviveu por algumas décadas às primeiras expedições espanholas, e no fim do
  século XVI já estava vazia.
architecture: >-
  As construções seguem o estilo Costa Oriental da península de Yucatán. Repare nas plataformas
  baixas, nas portas estreitas, nas paredes inclinadas para fora e nas duas faixas de moldura
  abaixo do teto. As entradas mais largas são divididas por colunas. Boa parte da pedra bruta que
  você vê ficava escondida sob reboco e tinta.
significance: >-
  Costuma-se dizer que a civilização maia acabou por volta do ano 900, quando muitas cidades do
  sul foram abandonadas. A maior parte de Tulum foi construída pelo menos três séculos depois.
  Seus templos, murais e produtos importados mostram como era a vida maia na época em que os
  europeus a viram pela primeira vez.
facts:
  - A cidade fica sobre uma falésia de calcário de cerca de 12 metros de altura.
  - Juan de Grijalva comandou a expedição de 1518, e Juan Díaz escreveu o relato da viagem.
  - A área em volta das ruínas é parque nacional desde 1981.
  - 'Sacbé, o nome deste guia, significa “caminho branco”: uma estrada maia elevada e pavimentada.'
captions:
  welcome-today.webp: Um caminho branco segue à sombra das árvores por fora da muralha oeste, onde uma iguana descansa nas pedras.
  welcome-detail.webp: Representação artística da cidade pintada sobre a falésia ao amanhecer, com um navio espanhol de 1518 ao largo.
