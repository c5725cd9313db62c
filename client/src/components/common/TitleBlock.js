import PropTypes from 'prop-types';
import { View } from 'react-native';

import { colors } from '../../theme';
import { AppText } from './AppText';

/** A heading under a small red overline. Other props go to the heading's AppText. */
export function TitleBlock({ overline, title, ...textProps }) {
  return (
    <View>
      <AppText variant="overline" color={colors.primary}>
        {overline}
      </AppText>
      <AppText role="heading" variant="display" {...textProps}>
        {title}
      </AppText>
    </View>
  );
}

TitleBlock.propTypes = {
  overline: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
};
