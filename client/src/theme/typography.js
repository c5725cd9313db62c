import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Literata_700Bold };

// Inter and Literata have no Chinese or Japanese glyphs.
const SYSTEM_FONT_LANGUAGES = ['zh', 'ja'];

const bundledFonts = StyleSheet.create({
  regular: { fontFamily: 'Inter_400Regular' },
  strong: { fontFamily: 'Inter_600SemiBold' },
  serif: { fontFamily: 'Literata_700Bold' },
});

const systemFonts = StyleSheet.create({
  regular: { fontWeight: '400' },
  strong: { fontWeight: '700' },
  serif: { fontWeight: '700' },
});

const metrics = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 40 },
  title: { fontSize: 22, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 12, lineHeight: 16 },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
});

// Titles scale less than text, as both platforms' own styles do, so that a word fits on a line.
export const TEXT_VARIANTS = {
  display: { metrics: metrics.display, font: 'serif', maxScale: 1.2 },
  title: { metrics: metrics.title, font: 'serif', maxScale: 1.5 },
  body: { metrics: metrics.body, font: 'regular', maxScale: 2 },
  bodyStrong: { metrics: metrics.body, font: 'strong', maxScale: 2 },
  caption: { metrics: metrics.caption, font: 'regular', maxScale: 2 },
  captionStrong: { metrics: metrics.caption, font: 'strong', maxScale: 2 },
  label: { metrics: metrics.label, font: 'strong', maxScale: 2 },
  overline: { metrics: metrics.overline, font: 'strong', maxScale: 2 },
};

/** The font scale limit of bars and other controls that do not scroll. */
export const FIXED_CONTROL_MAX_SCALE = 1.3;

/** Returns the styles of a text variant for text in `lang`. */
export function getTextStyle(variant, lang) {
  const fonts = SYSTEM_FONT_LANGUAGES.includes(lang) ? systemFonts : bundledFonts;
  return [TEXT_VARIANTS[variant].metrics, fonts[TEXT_VARIANTS[variant].font]];
}
