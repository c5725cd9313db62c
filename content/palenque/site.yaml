order: 6 # Position in the site list.
status: coming_soon # available or coming_soon
# The centre is good to about 500 m. The bounds are an approximate box around it.
centre: { lat: 17.48398, lng: -92.04633 }
bounds: { n: 17.491, s: 17.477, e: -92.039, w: -92.053 }
coverImage: cover.webp
