title: A falésia e o céu dos maias
narration: |
  Fique bem longe da beirada e olhe para onde o mar encontra o céu.
  Para um astrônomo sem telescópio, essa linha nítida é um belo instrumento.
  Se viesse aqui a cada amanhecer, você veria o nascer do sol andar devagar para o norte até junho, e depois para o sul até dezembro.
  Os maias alinharam muitas construções com o sol de certos dias, o que ajudava a marcar plantios e festas.

  Agora imagine chegar uma hora mais cedo, no escuro.
  Pouco acima da água paira uma luz mais forte que qualquer estrela.
  É Vênus, e os observadores maias sabiam seus hábitos de cor.
  Durante meses, nasce antes do sol, e depois desaparece.
  Volta no céu do entardecer, fica por meses e some de novo, por uns oito dias.
  Até que, certa manhã, está de volta, lá sobre o mar.
  O ciclo inteiro leva cerca de 584 dias.

  Sabemos que eles o mediram porque esse número está num dos pouquíssimos livros maias que restaram, o Códice de Dresden.
  Com suas tabelas, um sacerdote podia prever a volta do planeta muitos anos antes.
  E tinha bons motivos para querer ser avisado.
  Os desenhos ao lado dos números mostram a estrela da manhã como um guerreiro atirando lanças, e abaixo dele jazem suas vítimas.
  A coisa mais linda do céu andava armada.

  Volte para a terra e pegue o caminho para o sul, pela costa, até o Templo do Mar.
background: >-
  O Códice de Dresden é um livro maia pintado, vindo de Yucatán, geralmente datado do século XIII,
  quando Tulum estava crescendo. Cinco de suas páginas acompanham Vênus ao longo de cinco ciclos.
  Juntos, eles somam 2.920 dias, exatamente oito anos de 365 dias, e depois disso o padrão quase
  se repete.
architecture: >-
  O arqueólogo Ivan Šprajc mediu a orientação de construções por todas as terras baixas maias.
  Nesta costa, encontrou muitas voltadas para os pontos extremos da Lua no horizonte, com
  frequência junto de outras voltadas para o sol dos solstícios. Ele considera infundadas as
  afirmações populares sobre alinhamentos com os equinócios.
significance: >-
  Para os maias, astronomia, agricultura e religião eram partes de um mesmo saber. Talvez você
  ouça falar de raios de sol que atravessam as janelas de Tulum em dias especiais. Os relatos
  divergem quanto às datas, e um alinhamento, por si só, não prova que essa era a intenção dos
  construtores.
facts:
  - O Códice de Dresden divide cada ciclo de Vênus em períodos de 236, 90, 250 e 8 dias.
  - O culto à Lua era especialmente importante nesta costa.
  - Do Castillo, Stephens viu deslizar ao pé da falésia um peixe que ele estimou ter de 8 a 10 pés, até 3 metros.
captions:
  clifftop-today.webp: Uma escada de madeira desce do alto da falésia até a praia abaixo do Castillo.
  clifftop-detail.webp: Representação artística de um observador do céu na falésia antes do amanhecer, com Vênus brilhando sobre o mar.
