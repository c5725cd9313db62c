title: Casa das Colunas
narration: |
  Dê as costas ao mar e ache a construção larga, sem teto, com uma fileira de colunas dentro.
  Foi uma das maiores residências de Tulum, e costuma ser chamada de Grande Palácio.
  Hoje é só sol e pedra nua, o que dá uma ideia bem errada.
  Então vamos imaginar uma visita, com a família ainda em casa.

  Primeiro, apoie vigas de madeira sobre essas colunas e estenda por cima um teto plano.
  Agora imagine que você entra pela porta principal, do lado sul.
  Por um instante, depois de tanta claridade, não enxerga nada.
  Aí as colunas surgem da penumbra, seis, ao longo da sala principal.
  Ninguém oferece uma cadeira.
  Você se senta num banco junto à parede, que provavelmente vai ser sua cama, se passar a noite.
  A conversa pode ser sobre o tempo, ou sobre uma canoa que demora a chegar de Honduras.
  Talvez você sinta cheiro de incenso, porque a família tem seu próprio santuário em casa.

  Então algo se mexe numa janelinha, e a luz muda.
  É uma cortina.
  Disso temos quase certeza, porque as argolas que prendiam as cortinas continuam nas paredes.
  O teto se foi, o tecido se foi, e também os nomes de todos os que viveram aqui.
  Mas sabemos que alguém nesta casa um dia quis um pouco de sombra, ou um pouco de privacidade.

  Nossa visita terminou, então siga até ficar de frente para El Castillo.
background: >-
  Alguns dos habitantes mais importantes de Tulum moravam aqui, entre a Casa do Halach Uinic e o
  Templo dos Afrescos. O recinto do Castillo ficava a poucos passos. Os dois nomes da construção
  são descrições modernas de suas ruínas.
architecture: >-
  A casa foi traçada primeiro em forma de L, e mais tarde ganhou uma ala oeste. Uma abóbada de
  pedra só cobre um vão estreito, como mostram os templos da cidade. Com colunas e madeira, os
  construtores conseguiram salas amplas o bastante para uma reunião.
significance: >-
  Os templos mostram como uma cidade cultuava seus deuses em público, e esta casa mostra o dia a
  dia de suas principais famílias. Sob um mesmo teto, as pessoas se sentavam, dormiam e faziam
  cerimônias religiosas. A ala acrescentada sugere uma família cujas necessidades cresceram com o
  tempo.
facts:
  - As janelas com argolas de cortina ficam no cômodo estreito dos fundos.
  - Stephens também notou argolas de pedra no Castillo, dos dois lados de uma porta interna.
  - Os arqueólogos conhecem a casa como Estrutura 21.
captions:
  columns-house-today.webp: Uma fileira de colunas de pedra se ergue dentro do amplo palácio sem teto.
  columns-house-detail.webp: Representação artística do interior, com colunas sob um teto de vigas, bancos ao longo das paredes e cortinas presas em argolas.
  columns-house-reconstruction.webp: Representação artística da Casa das Colunas, coberta, rebocada e pintada, por volta de 1450.
