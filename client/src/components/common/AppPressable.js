import { Pressable } from 'react-native';

import { pressedStyle } from '../../theme';
import { stylePropType } from './propTypes';

/** A Pressable with the theme's pressed state and, by default, the button role. */
export function AppPressable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

AppPressable.propTypes = { style: stylePropType };
