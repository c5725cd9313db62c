import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';

import { colors } from '../../theme';

/** A decorative Ionicon. The control around it carries the accessible label. */
export function Icon({ name, size = 22, color = colors.primary }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
};
