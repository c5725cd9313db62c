name: 图卢姆
region: 墨西哥金塔纳罗奥州
tagline: 城墙环抱，俯瞰加勒比海
description: 图卢姆是一座玛雅商贸城镇，三面筑墙，一面是临海的悬崖。城中建筑大多建于1200年至1450年间，第一批西班牙船只驶过时，这里仍有人居住。你将穿过城门，探访独木舟靠岸的海湾、一位头朝下俯冲的神，还有探险家打火鸡时偶然发现的彩绘神庙。
visitTips:
  - 请预留约两小时。遗址内少有树荫，建议早点来，并戴上帽子。
  - 请用可重复使用的水瓶带水。周边公园禁止使用一次性塑料制品。
  - 带上耳机，穿适合走不平台阶的鞋。
  - 请勿越过围绳，远离悬崖边缘。所有建筑均不得攀爬或进入。
landmarks:
  entrance: 入口
  watchtower: 瞭望塔
  northwest-house: 西北之屋
  cenote-house: 天然井之屋
  shrines: 小神龛
  wind-temple: 风神庙
  cove: 小海湾
  halach-uinic-house: 哈拉奇·维尼克
  descending-god-temple: 降临神庙
  columns-house: 圆柱之屋
  castillo: 卡斯蒂略
  frescoes-temple: 壁画神庙
  chultun-house: 水窖之屋
  funerary-platform: 墓葬台基
  initial-series-temple: 初始系列神庙
  beach-stairs: 海滩阶梯
  sea-temple: 海之神庙
  exit: 出口
imageCredit: 插图
credits:
  - 故事和文字由AI模型根据所列资料撰写并翻译。
  - 故事由合成语音朗读。
  - 图片是AI模型绘制的插图。
  - 讲解点、建筑和道路的位置均为估算，未经实地核对。
  - 本导览尚未经考古学家审阅。
