import { Pressable } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { pressedStyle } from '../../theme';
import { stylePropType } from './propTypes';

/** A Pressable with the theme's pressed state and, by default, the button role. */
export function AppPressable({ style, ...pressableProps }) {
  const { lang } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityLanguage={lang}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

AppPressable.propTypes = { style: stylePropType };
