name: Tulum
region: Quintana Roo, México
tagline: A cidade murada sobre o Caribe
description: >-
  Tulum foi uma cidade mercantil maia, com muralha em três lados e uma falésia no quarto. Quase
  toda ela foi construída entre 1200 e 1450, e ainda havia moradores quando passaram os primeiros
  navios espanhóis. O passeio atravessa um portão da muralha e leva a um porto de canoas, a um
  deus que mergulha de cabeça e a um templo pintado que exploradores acharam por acaso, caçando
  perus.
visitTips:
  - Reserve cerca de duas horas. Há pouca sombra, então chegue cedo e use chapéu.
  - Leve água em uma garrafa reutilizável. O parque ao redor proíbe plásticos descartáveis.
  - Leve fones de ouvido e use calçados adequados para degraus irregulares.
  - Não ultrapasse as cordas e fique longe da beira das falésias. É proibido subir ou entrar nas construções.
landmarks:
  entrance: Entrada
  watchtower: Torre de vigia
  northwest-house: Casa do Noroeste
  cenote-house: Casa do Cenote
  shrines: Santuários
  wind-temple: Deus do Vento
  cove: Enseada
  halach-uinic-house: Halach Uinic
  descending-god-temple: Deus Descendente
  columns-house: Colunas
  castillo: El Castillo
  frescoes-temple: Afrescos
  chultun-house: Casa do Chultun
  funerary-platform: Plataforma funerária
  initial-series-temple: Série Inicial
  beach-stairs: Escada da praia
  sea-temple: Templo do Mar
  exit: Saída
imageCredit: Ilustração
credits:
  - As histórias e os textos foram escritos e traduzidos por um modelo de IA a partir das fontes listadas.
  - As histórias são narradas por vozes sintéticas.
  - As imagens são ilustrações desenhadas por um modelo de IA.
  - As posições das paradas, das construções e dos caminhos são estimadas e não foram conferidas no local.
  - Este guia ainda não foi revisado por um arqueólogo.
