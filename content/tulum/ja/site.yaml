name: トゥルム
region: メキシコ、キンタナ・ロー州
tagline: カリブ海を見下ろす城壁都市
description: トゥルムは、三方を城壁に、残る一方を海の断崖に守られたマヤの交易都市でした。大部分は1200年から1450年の間に築かれ、最初のスペイン船が沖を通ったときにも、まだ人が暮らしていました。城壁の門をくぐり、カヌーの船着き場、頭から舞い降りる神、そして探検家が七面鳥を追っていて偶然見つけた壁画の神殿を訪ねます。
visitTips:
  - 所要時間は約2時間です。日陰が少ないので、帽子をかぶり、早い時間にお出かけください。
  - 水は繰り返し使えるボトルでお持ちください。周囲の公園では、使い捨てプラスチックが禁止されています。
  - イヤホンを用意し、でこぼこの階段でも歩きやすい靴でお越しください。
  - ロープを越えたり、崖のふちに近づいたりしないでください。建物に登ることも、入ることもできません。
landmarks:
  entrance: 入口
  watchtower: 見張り塔
  northwest-house: 北西の家
  cenote-house: セノーテの家
  shrines: 祠
  wind-temple: 風の神殿
  cove: 入り江
  halach-uinic-house: ハラチ・ウィニク
  descending-god-temple: 降臨する神
  columns-house: 円柱の家
  castillo: カスティージョ
  frescoes-temple: フレスコ画
  chultun-house: チュルトゥン
  funerary-platform: 埋葬の基壇
  initial-series-temple: イニシャル・シリーズ
  beach-stairs: 浜への階段
  sea-temple: 海の神殿
  exit: 出口
imageCredit: イラスト
credits:
  - 物語と解説は、記載の資料をもとにAIモデルが執筆し、翻訳しました。
  - 物語の朗読には合成音声を使用しています。
  - 画像はAIモデルが描いたイラストです。
  - スポット、建物、道の位置は推定によるもので、現地では確認していません。
  - このガイドは、まだ考古学者の監修を受けていません。
