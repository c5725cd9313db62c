import PropTypes from 'prop-types';
import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../theme';
import { FIXED_CONTROL_MAX_SCALE, getTextStyle, TEXT_VARIANTS } from '../../theme/typography';
import { stylePropType } from './propTypes';

const MaxScaleContext = createContext(Infinity);

/** Limits the font scale inside a bar or overlay, so that it leaves room for the content. */
export function FontScaleLimit({ children }) {
  return <MaxScaleContext value={FIXED_CONTROL_MAX_SCALE}>{children}</MaxScaleContext>;
}

FontScaleLimit.propTypes = { children: PropTypes.node };

/** Text in a theme variant. Pass `lang` for text that is not in the interface language. */
export function AppText({ variant = 'body', color = colors.text, lang, style, ...textProps }) {
  const { lang: interfaceLang } = useTranslation();
  const maxScale = Math.min(useContext(MaxScaleContext), TEXT_VARIANTS[variant].maxScale);
  const textLang = lang ?? interfaceLang;
  return (
    <Text
      accessibilityLanguage={textLang}
      maxFontSizeMultiplier={maxScale}
      style={[getTextStyle(variant, textLang), { color }, style]}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TEXT_VARIANTS)),
  color: PropTypes.string,
  lang: PropTypes.string,
  style: stylePropType,
};
