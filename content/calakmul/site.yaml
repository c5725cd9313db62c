order: 7 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 500 m. The bounds are an approximate box around it.
centre: { lat: 18.10539, lng: -89.81083 }
bounds: { n: 18.115, s: 18.095, e: -89.801, w: -89.821 }
coverImage: cover.webp
