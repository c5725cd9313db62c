import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { ANIMATION_DURATION_MS, colors } from '../../theme';
import { stylePropType } from './propTypes';

/** An image that fills its box. Screen readers skip it; adjacent text describes it. */
export function Photo({ uri, style, ...imageProps }) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={false}
      accessibilityLabel=""
      transition={ANIMATION_DURATION_MS}
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
}

Photo.propTypes = { uri: PropTypes.string, style: stylePropType };

const styles = StyleSheet.create({ photo: { backgroundColor: colors.border } });
