# What the description in <language>/site.yaml rests on.
- id: nova-uxmal
  title: PBS NOVA, Uxmal
  url: https://www.pbs.org/wgbh/nova/maya/worl_uxmal.html
- id: postcards-uxmal
  title: Precious Postcards, the pre-Hispanic town of Uxmal
  url: https://precious-postcards.blogspot.com/2015/10/pre-hispanic-town-of-uxmal-mayan-town.html
