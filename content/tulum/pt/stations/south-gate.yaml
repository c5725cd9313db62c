title: O Portão Sul
narration: |
  Ache a passagem estreita na muralha, mas, antes de atravessar, vire-se e olhe mais uma vez para a cidade.
  No fim do século XVI, depois da invasão espanhola e das doenças que vieram com ela, estas casas estavam vazias.
  Os visitantes costumam perguntar para onde foram os maias.

  Em 1847, cinco anos depois da partida de Stephens, os maias de Yucatán se levantaram para lutar por sua terra e sua liberdade.
  Essa luta se chama Guerra das Castas, e nestas florestas durou mais de cinquenta anos.
  Os rebeldes recebiam ordens de cruzes sagradas que, segundo se dizia, falavam.
  Em Tulum, quem interpretava a voz das cruzes era uma mulher, María Uicab, sacerdotisa e comandante, chamada de Rainha de Tulum.
  Um escritor daquele século contou que os aldeões ainda vinham regularmente ao Castillo.
  Ali, no templo dos seus ancestrais, acendiam velas de cera e queimavam copal.

  Então a resposta é que os maias estão aqui.
  No México, cerca de setecentas e cinquenta mil pessoas falam a língua maia desta península, e outros milhões falam línguas aparentadas.
  Talvez você a escute hoje, no ônibus ou no mercado.
  O cumprimento de todo dia é “Bix a beel”, que quer dizer: como vai o seu caminho?

  O nosso termina neste portão.
  Abaixe a cabeça ao passar, como as pessoas fazem há séculos.
  Obrigada por caminhar comigo.
  Até mais, e que o seu caminho seja bom.
background: >-
  A Guerra das Castas durou de 1847 a 1901. As forças maias chegaram perto de tomar toda a
  península, antes de serem empurradas de volta para as florestas do leste. Ali os maias se
  governaram sozinhos, unidos pela fé na Cruz Falante, e Tulum se tornou um dos centros desse
  culto.
architecture: >-
  Este é um dos dois portões da muralha sul, cada um com cerca de 1,5 metro de largura, pela
  medição de Stephens. A muralha é tão grossa que o portão é, na verdade, um corredor curto, fácil
  de vigiar e de bloquear. A segunda torre de vigia fica na ponta deste trecho mais distante do
  mar.
significance: >-
  Tulum continuou sendo um lugar sagrado muito depois de deixar de ser habitada. Hoje, uns sete
  milhões de maias vivem no México e na América Central, e falam cerca de trinta línguas. O maia
  iucateque é muito falado, mas menos crianças o aprendem do que antes.
facts:
  - O censo mexicano de 2020 contou 774.755 falantes de maia iucateque.
  - Os seguidores da Cruz Falante eram chamados de cruzob, da palavra espanhola “cruz” com uma terminação maia de plural.
  - A Instituição Carnegie publicou em 1924 o estudo de Samuel Lothrop sobre as ruínas.
  - Se alguém cumprimentar você com “Bix a beel”, responda “Ma’alob”, que quer dizer “bem”.
captions:
  south-gate-today.webp: Um portão estreito, com teto de pedra, atravessa a espessa muralha sul.
  south-gate-detail.webp: Representação artística de velas e copal queimando diante de uma cruz de madeira dentro do Castillo, no século XIX.
