order: 3 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 1 km. The bounds are an approximate box around it.
centre: { lat: 20.49472, lng: -87.73611 }
bounds: { n: 20.513, s: 20.477, e: -87.718, w: -87.754 }
coverImage: cover.webp
