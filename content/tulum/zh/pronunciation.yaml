# Displayed text, and what the speech engine is given in its place.
# Keys match anywhere outside a number, longest first. A tag is one pinyin syllable; tone 0 is neutral.

# Numbers. Four-digit years are read digit by digit.
'564': 五百六十四
'584': 五百八十四
'1200': <yi1>二零零
'1450': <yi1>四五零
'1502': <yi1>五零二
'1518': <yi1>五<yi1>八
'1842': <yi1>八四二
'1847': <yi1>八四七
'1924': <yi1>九二四
'2023': 二零二三
16世纪: 十六世纪
20世纪80年代: 二十世纪八十年代

# Names and the Maya greeting
Bix a beel: 比<shi2>阿贝尔
塞维利亚: <sai4>维利亚
塞诺特: <sai4>诺特
德累斯顿: 德<lei2>斯顿

# Characters with several readings
长满: <zhang3>满
长出: <zhang3>出
长长的: <chang2><chang2>的
大城: <da4>城
铺好: <pu1>好
播种: 播<zhong4>
只剩: <zhi3>剩
就数: 就<shu3>
撒落: <sa3>落
叉开: <cha3>开
为伴: <wei2>伴
为一组: <wei2>一组
为土地: <wei4>土地
沿路上坡: 沿<lu4><shang4>坡
生着火: 生<zhe0>火
散了架: <san3>了架
同行: 同<xing2>
紧密地: 紧密<de0>
看得到: 看<de0>到
走得: 走<de0>

# Neutral tones
意思: 意<si0>
故事: 故<shi0>
名字: 名<zi0>
时候: 时<hou0>
东西: 东<xi0>
地方: 地<fang0>
眼睛: 眼<jing0>
下巴: 下<ba0>
月亮: 月<liang0>
星星: 星<xing0>
脾气: 脾<qi0>
玻璃: 玻<li0>
明白: 明<bai0>
招呼: 招<hu0>
谢谢: 谢<xie0>
看看: 看<kan0>
晚上: 晚<shang0>
早上: 早<shang0>
蚊子: 蚊<zi0>
豆子: 豆<zi0>
鞋子: 鞋<zi0>
虫子: 虫<zi0>
梭子: 梭<zi0>
