name: Ek Balam
region: Jukatan, Meksyk
tagline: Królewski grobowiec za paszczą potwora
description: >-
  Centrum Ek Balam opasują trzy mury. Tutejszy Akropol kryje grobowiec króla o imieniu Ukit Kan
  Le’k Tok’, za stiukowym portalem w kształcie rozwartej paszczy potwora. Majowie zasypali tę
  fasadę gruzem i w ten sposób ją ocalili.
