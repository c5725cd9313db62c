title: Templo do Deus Descendente
narration: |
  Olhe por cima do muro baixo para a construção mais alta, e ache o pequeno templo vizinho, do lado da enseada.
  Ele tem uma só porta e uma escada estreita.
  Se parecer torto, não é a sua vista.
  As paredes são inclinadas, a porta também, e parece que foi construído assim.

  Logo acima da porta há um nicho com uma figura.
  Daqui é difícil enxergar, então eu descrevo para você.
  Também há uma imagem no seu celular, para depois.
  No alto, onde você esperaria uma cabeça, há duas pernas abertas.
  O rosto fica embaixo, com um cocar, e as mãos seguram alguma coisa.
  Ele mergulha do céu, de cabeça, e faz séculos que está quase chegando.

  Ele aparece em pelo menos seis construções de Tulum, então o povo daqui certamente sabia seu nome.
  Nós o perdemos.
  Alguns estudiosos veem um deus das abelhas, prestes a pousar numa flor.
  Outros veem o planeta Vênus, o sol poente ou a chuva caindo.
  Para outra teoria, é o jovem deus do milho, com folhas brotando da cabeça.
  Mais de uma pode estar certa, pois um dos nomes maias de Vênus era estrela-vespa.
  Mel, luz, chuva e milho: seja qual for a sua escolha, ele parece trazer algo de que as pessoas precisavam.
  Fique de olho nas portas, porque ele vai aparecer de novo.

  Alguns passos adiante fica a Casa das Colunas.
background: >-
  Stephens reconheceu a figura de cabeça para baixo porque já tinha visto uma em Sayil, do outro
  lado da península. Murais cobriam este templo por dentro e por fora, e ele os encontrou quase
  apagados. Restauradores cuidam do que resta, e a sala está fechada à visitação.
architecture: >-
  Os construtores aterraram um templo mais antigo e o usaram como base. A sala abobadada do alto
  mede apenas 3,7 por 2,1 metros, com um banco em cada ponta. A porta, muito baixa, é voltada para
  o oeste, e uma janelinha na parede leste dá para o mar.
significance: >-
  O historiador da arte Arthur Miller interpretou as pinturas sob a janela leste como cenas de
  nascimento e renovação, e associou o templo a Vênus como estrela da manhã. Isso combinaria com
  uma cidade que leva o nome do amanhecer. Continua sendo uma interpretação entre várias.
facts:
  - O deus maia das abelhas proposto para a figura é Ah Muzen Cab.
  - Karl Taube propôs em 1992 que se trata do deus do milho.
  - Os restauradores impermeabilizaram a cobertura com um tratamento tradicional de sabão e alúmen.
  - O templo, a Estrutura 5, fica cerca de 12 metros ao norte do Castillo.
captions:
  descending-god-temple-today.webp: O pequeno e inclinado Templo do Deus Descendente se ergue sobre uma base alta, com uma escada estreita.
  descending-god-temple-detail.webp: Representação artística da figura de estuque que mergulha de cabeça em seu nicho, com as pernas abertas para o alto.
  descending-god-temple-reconstruction.webp: Representação artística do Templo do Deus Descendente, rebocado e pintado, por volta de 1450.
