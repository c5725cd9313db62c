/** Returns a `#RRGGBB` colour in the form that getComputedStyle reports. */
export function convertHexToRgb(hexColor) {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}
