order: 2 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 500 m. The bounds are an approximate box around it.
centre: { lat: 20.6829, lng: -88.56865 }
bounds: { n: 20.691, s: 20.675, e: -88.561, w: -88.577 }
coverImage: cover.webp
