title: Templo dos Afrescos
narration: |
  Esta construção está olhando para você.
  Ache o templo de dois andares com quatro colunas grossas e observe, logo acima delas, os cantos da fachada.
  Espere um instante, e aparece um olho, depois um nariz adunco, uma boca caída e um queixo.
  Cada canto é o rosto de um deus velho, talvez Itzamná, o criador, ou Chaac, o deus da chuva.

  Stephens e Catherwood quase foram embora sem ver este templo.
  As malas estavam prontas quando o companheiro deles, o doutor Cabot, entrou na floresta atrás de dois perus selvagens.
  Logo gritava que tinha achado outra construção.
  A mata era tão fechada que Stephens, no Castillo, não via nem doutor nem templo.
  Querendo poupar os sapatos, teve de ser convencido a ir olhar.
  Como só restavam duas tortilhas, eles partiram, e voltaram na manhã seguinte para desenhar.

  Atrás das colunas há um santuário menor e mais antigo, com murais de cerca de 1450.
  Não dá para entrar, então imagine figuras turquesa sobre um fundo escuro como a noite.
  Serpentes se entrelaçam entre flores, frutos e oferendas.
  Uma deusa carrega dois minúsculos deuses da chuva.
  Acredita-se que seja Ixchel, que velava pela lua, pela medicina e pelos partos.
  A galeria construída ao seu redor a protege do sol e da chuva há mais de cinco séculos.

  A mesma caçada aos perus revelou nossa próxima parada, um pouco mais longe do mar: a Casa do Chultun.
background: >-
  Nenhuma outra construção de Tulum conserva tanto da sua decoração. Figuras de estuque ocupam
  três nichos da fachada, com um deus descendente no do meio, e o templo superior tem marcas
  vermelhas de mãos. Muitas vezes se diz que era um observatório, mas este guia não encontrou
  provas disso.
architecture: >-
  O templo é voltado para o oeste e mede cerca de 8,2 por 5,8 metros. Começou como uma única sala
  abobadada, com um altar. Mais tarde, uma galeria o envolveu por três lados, e parte dela foi
  depois preenchida com pedras para suportar o peso de uma nova sala no alto.
significance: >-
  Os murais mostram deuses maias de um modo próximo ao dos livros pintados dos mixtecas de Oaxaca,
  bem mais a oeste. Os estudiosos o chamam de estilo Mixteca-Puebla. Sua presença aqui mostra que
  os pintores de Tulum conheciam a arte de regiões distantes do México.
facts:
  - Uma estela em frente ao templo traz uma data que foi lida como 1263.
  - Ixchel tinha um santuário famoso na vizinha ilha de Cozumel.
  - Esta foi a única construção em que Stephens viu uma sala erguida diretamente sobre outra.
  - Os arqueólogos conhecem o templo como Estrutura 16.
captions:
  frescoes-temple-today.webp: O Templo dos Afrescos, de dois andares, tem uma fileira de colunas embaixo e máscaras de estuque nos cantos.
  frescoes-temple-detail.webp: Representação artística do mural, em turquesa sobre fundo escuro, com uma deusa carregando dois pequenos deuses da chuva.
  frescoes-temple-reconstruction.webp: Representação artística do Templo dos Afrescos, rebocado e pintado, por volta de 1450.
