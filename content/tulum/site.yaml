# Coordinates are decimal degrees (WGS 84), estimated to about ±15 m. None is surveyed.
order: 1 # Position in the site list.
status: available # available or coming_soon
centre: { lat: 20.2148, lng: -87.4294 }
# The edges of planImage. Change the two together.
bounds: { n: 20.2174, s: 20.21218, e: -87.42727, w: -87.43149 }

# Files in images/.
coverImage: cover.webp
planImage: plan.png
previewImages:
  - castillo-today.webp
  - wind-temple-today.webp
  - frescoes-temple-reconstruction.webp
  - descending-god-temple-detail.webp
  - cove-detail.webp
  - clifftop-detail.webp

# Places labelled on the plan. The labels are in <language>/site.yaml.
landmarks:
  - { id: entrance, lat: 20.21517, lng: -87.43048 }
  - { id: watchtower, lat: 20.21674, lng: -87.42952 }
  - { id: northwest-house, lat: 20.21626, lng: -87.42906 }
  - { id: cenote-house, lat: 20.21612, lng: -87.42835 }
  - { id: shrines, lat: 20.21564, lng: -87.42827 }
  - { id: wind-temple, lat: 20.21549, lng: -87.42823 }
  - { id: cove, lat: 20.21517, lng: -87.4286 }
  - { id: halach-uinic-house, lat: 20.21523, lng: -87.42929 }
  - { id: descending-god-temple, lat: 20.21486, lng: -87.42887 }
  - { id: columns-house, lat: 20.21497, lng: -87.42942 }
  - { id: castillo, lat: 20.21465, lng: -87.42889 }
  - { id: frescoes-temple, lat: 20.21476, lng: -87.42963 }
  - { id: chultun-house, lat: 20.21484, lng: -87.4298 }
  - { id: funerary-platform, lat: 20.21468, lng: -87.42984 }
  - { id: initial-series-temple, lat: 20.21442, lng: -87.42907 }
  - { id: beach-stairs, lat: 20.21437, lng: -87.42882 }
  - { id: sea-temple, lat: 20.21318, lng: -87.42929 }
  - { id: exit, lat: 20.21327, lng: -87.43032 }

# The suggested walk from entrance to exit, about 1.3 km. A point repeats where the walk doubles back.
route:
  - { lat: 20.21517, lng: -87.43044 }
  - { lat: 20.21688, lng: -87.42961 }
  - { lat: 20.21696, lng: -87.42946 }
  - { lat: 20.21677, lng: -87.42895 }
  - { lat: 20.21649, lng: -87.4289 }
  - { lat: 20.21628, lng: -87.42896 }
  - { lat: 20.21625, lng: -87.42864 }
  - { lat: 20.21601, lng: -87.4285 }
  - { lat: 20.21625, lng: -87.42864 }
  - { lat: 20.21628, lng: -87.42896 }
  - { lat: 20.21565, lng: -87.42924 }
  - { lat: 20.21551, lng: -87.42892 }
  - { lat: 20.21555, lng: -87.42865 }
  - { lat: 20.21553, lng: -87.42842 }
  - { lat: 20.21536, lng: -87.42852 }
  - { lat: 20.21528, lng: -87.42865 }
  - { lat: 20.21532, lng: -87.42896 }
  - { lat: 20.21532, lng: -87.42905 }
  - { lat: 20.2151, lng: -87.42916 }
  - { lat: 20.21484, lng: -87.4293 }
  - { lat: 20.21459, lng: -87.42944 }
  - { lat: 20.21472, lng: -87.42972 }
  - { lat: 20.21483, lng: -87.43001 }
  - { lat: 20.21472, lng: -87.42972 }
  - { lat: 20.21459, lng: -87.42944 }
  - { lat: 20.21441, lng: -87.42941 }
  - { lat: 20.21426, lng: -87.42917 }
  - { lat: 20.21427, lng: -87.429 }
  - { lat: 20.21445, lng: -87.42878 }
  - { lat: 20.21427, lng: -87.429 }
  - { lat: 20.21426, lng: -87.42917 }
  - { lat: 20.21389, lng: -87.42908 }
  - { lat: 20.21349, lng: -87.42935 }
  - { lat: 20.2134, lng: -87.42921 }
  - { lat: 20.21326, lng: -87.42921 }
  - { lat: 20.21301, lng: -87.42934 }
  - { lat: 20.21303, lng: -87.42963 }
  - { lat: 20.21328, lng: -87.43032 }
