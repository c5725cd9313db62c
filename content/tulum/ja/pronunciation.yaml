# Displayed text, and what the speech engine is given in its place.
# Keys match anywhere outside a number, longest first.
# Open JTalk reads digits and their counters correctly, so no number is listed.

# Kanji that the engine misreads
金星: キンセイ
大宮殿: ダイ宮殿
長期暦: 長期レキ
絵文書: エモンジョ
市場: イチバ
小窓: コマド
大汗: オオアセ
三晩: ミバン
一部屋: ヒトヘヤ
石積み: イシヅミ
こぎ手: コギテ
案内人: 案内ニン
見張り場: 見張りバ
ターコイズ色: ターコイズイロ
への字: ヘノジ
すぐ上: すぐウエ
いちばん上: いちばんウエ
何百万もの人: 何百万ものヒト
こんな話: こんなハナシ
正面の角: 正面のカド
どちらの角: どちらのカド
曲がる角: 曲がるカド
角を曲がって: カドを曲がって
たっぷり降ります: たっぷりふります
闇へ降り: 闇へおり
分け入った: 分けいった
中に入れる: 中に、はいれる
中には入れません: 中には、はいれません

# Names, without the middle dot that the engine reads as a pause
エル・カスティージョ: エルカスティージョ
ハラチ・ウィニク: ハラチウィニク
イニシャル・シリーズ: イニシャルシリーズ
ジョン・ロイド・スティーブンズ: ジョンロイドスティーブンズ
フレデリック・キャザウッド: フレデリックキャザウッド
クリストファー・コロンブス: クリストファーコロンブス
マリア・ウイカブ: マリアウイカブ
イシュ・チェル: イシュチェル
ポポル・ヴフ: ポポルブフ
ビシュ・ア・ベール: ビシュアベール

# The engine splits the katakana spelling into ウシ and ユマル.
ウシュマル: うしゅまる
