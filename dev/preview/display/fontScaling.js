import { StyleSheet, Text, TextInput } from 'react-native';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

function createScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }) {
  // Icons pass allowFontScaling={false}.
  if (!allowFontScaling) return null;
  const flatStyle = StyleSheet.flatten(style);
  const scale = maxFontSizeMultiplier
    ? `min(var(--font-scale), ${maxFontSizeMultiplier})`
    : 'var(--font-scale)';
  const names = SCALED_PROPERTIES.filter((name) => Number.isFinite(flatStyle[name]));
  return Object.fromEntries(names.map((name) => [name, `calc(${flatStyle[name]}px * ${scale})`]));
}

/**
 * Makes text and inputs follow the CSS variable --font-scale as they follow a phone's text size.
 *
 * react-native-web drops allowFontScaling and maxFontSizeMultiplier before they reach the DOM, so
 * a style sheet cannot honour them. They are read by wrapping each component's render function.
 */
export function enableFontScaling() {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, createScaledStyle(props)] }, ref);
  }
}
