title: Casa do Halach Uinic
narration: |
  De costas para o mar, procure a plataforma larga com colunas quebradas e cobertura de palha.
  A palha é moderna, e protege do sol e da chuva um deus de estuque.
  Halach Uinic quer dizer homem verdadeiro, e era o título de um governante maia.
  Ele julgava disputas, organizava a defesa, presidia cerimônias e deixava o cargo de herança à família.
  Que algum tenha morado aqui é só um palpite.
  Imponência, a casa tem de sobra.

  Você poderia pensar que um chão tão visitado já não guarda segredos.
  Mas em 2023, uma equipe abria um novo caminho entre esta casa e o palácio vizinho quando topou com uma grande pedra.
  Atrás dela estava a boca de uma caverna.
  Acima da entrada, alguém tinha fixado uma concha na rocha com estuque, e ela continuava lá.

  As câmaras tinham mais ou menos a altura do seu joelho.
  Os arqueólogos trabalharam no calor e no escuro, na companhia dos insetos.
  A caverna guardava pelo menos oito pessoas, a maioria adultas, sepultadas bem no meio da cidade.
  Com elas havia cacos de cerâmica, uma tigelinha de moer e restos de tartarugas, barracuda e tubarão-tigre.
  Essas pessoas tinham vivido junto ao mar, e levaram o mar com elas.
  Durante décadas, os visitantes passearam a poucos passos dali.

  Siga em direção à construção mais alta e pare quando avistar seu pequeno vizinho, o Templo do Deus Descendente.
background: >-
  Quando os espanhóis chegaram, Yucatán estava dividido em muitas províncias. Algumas eram
  governadas por um halach uinic, que punha à frente das cidades chefes locais, chamados batabs.
  Em outras, o poder era dos próprios batabs. O nome desta construção é moderno, e não se sabe
  quem a ocupou.
architecture: >-
  A casa fica sobre uma plataforma, com uma entrada formada por quatro colunas e um pilar. O
  cômodo de trás tem um santuário junto à parede do fundo e uma porta própria. A figura sob a
  palha é um deus descendente, modelado em estuque.
significance: >-
  Tulum continua sendo escavada. Em 2024, os arqueólogos anunciaram uma cavidade em forma de
  garrafa dentro desta casa, a única do sítio encontrada em ambiente interno. Ela parece ter
  armazenado alimentos antes de ganhar uso ritual, e pode ser mais antiga do que a cidade que você
  vê.
facts:
  - A cavidade interna tem 2,48 metros de largura e 2,39 de profundidade.
  - Alguns ossos de animais da caverna tinham sido transformados em agulhas, furadores e cabos de leque.
  - Depois da escavação, a caverna foi coberta de novo para ser preservada.
  - Os arqueólogos conhecem a casa como Estrutura 25.
captions:
  halach-uinic-house-today.webp: Colunas e paredes quebradas se erguem numa plataforma de pedra, com uma cobertura moderna de palha no centro.
  halach-uinic-house-detail.webp: Representação artística da caverna encontrada em 2023, com a luz de uma lanterna passando pela pedra e iluminando cerâmica e conchas numa câmara baixa.
