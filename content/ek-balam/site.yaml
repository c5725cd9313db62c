order: 4 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 500 m. The bounds are an approximate box around it.
centre: { lat: 20.89111, lng: -88.13639 }
bounds: { n: 20.896, s: 20.886, e: -88.131, w: -88.141 }
coverImage: cover.webp
