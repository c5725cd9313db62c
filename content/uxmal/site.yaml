order: 5 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 500 m. The bounds are an approximate box around it.
centre: { lat: 20.35944, lng: -89.77139 }
bounds: { n: 20.365, s: 20.353, e: -89.765, w: -89.777 }
coverImage: cover.webp
