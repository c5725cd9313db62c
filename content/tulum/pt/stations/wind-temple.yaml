title: Templo do Deus do Vento
narration: |
  Antes de olhar para qualquer coisa, sinta de onde sopra o vento.
  Agora ache o pequeno templo sozinho no promontório e repare no que há embaixo dele.
  A sala é quadrada, mas a base é arredondada, numa cidade onde quase tudo tem quinas.

  Foi essa curva que deu ao templo seu nome moderno.
  No centro do México, os templos redondos eram do deus do vento, Ehécatl, uma forma da serpente emplumada que os maias chamavam de Kukulcán.
  Os astecas contavam que o sol recém-nascido ficou parado no céu, até ele o pôr em marcha com um sopro.
  Ele também varria o caminho para os deuses da chuva.
  Se você já sentiu a rajada antes de um temporal tropical, sabe por quê.
  Talvez você ouça que este templo assobiava para avisar dos furacões.
  É uma boa história, ainda à espera de provas.

  Agora procure, logo ao norte do templo, uma fileira de caixas de pedra.
  Também são templos, em miniatura, com portas por onde nenhum adulto passaria.
  Os maias ergueram santuários assim por toda esta costa.
  Os fiéis ficavam de fora e provavelmente esticavam o braço para deixar comida, ou um pedaço fumegante de copal, a resina de uma árvore.
  Alguns arqueólogos acham que eles pediam chuva e colheitas; outros, que homenageavam os ancestrais.
  Fosse para quem fosse a fumaça, o vento fazia a entrega.

  Nossa próxima parada, ao lado deste promontório, é a enseada.
background: >-
  O Instituto Nacional de Antropologia e História do México chama este conjunto de construções de
  Grupo Kukulcán. A ligação com o deus do vento se apoia na forma da base do templo, por
  comparação com templos redondos de outros lugares. Não se sabe como o povo de Tulum o chamava.
architecture: >-
  O templo é uma única sala abobadada, com uma só porta, voltada para o norte. Do mesmo lado, uma
  escada sobe a base, e duas molduras contornam o alto das paredes. Dentro foram encontrados os
  restos de um pequeno altar e, na cobertura, vestígios de esculturas.
significance: >-
  Os santuários em miniatura são uma marca do estilo Costa Oriental nos últimos séculos antes da
  invasão espanhola. Aparecem tanto em recintos públicos quanto em conjuntos de moradias
  familiares. Em Cobá, foram erguidos no topo de pirâmides que já tinham séculos de idade.
facts:
  - Os artistas astecas retratavam o deus do vento com uma máscara vermelha em forma de bico.
  - Em alguns mitos, o deus do vento também deu às pessoas a capacidade de amar.
  - O templo é a Estrutura 45, e os santuários são as Estruturas 39 a 44.
captions:
  wind-temple-today.webp: O pequeno Templo do Deus do Vento se ergue sobre sua base redonda, num promontório rochoso acima do mar.
  wind-temple-detail.webp: Representação artística de três santuários em miniatura, com oferendas à porta e fumaça de copal subindo.
