# What the description in <language>/site.yaml rests on.
- id: soleste-pakal
  title: Soleste View, El lugar donde descansa Pakal
  url: https://solesteview.com/el-lugar-donde-descansa-pakal
