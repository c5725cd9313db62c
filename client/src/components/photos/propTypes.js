import PropTypes from 'prop-types';

export const photoPropType = PropTypes.shape({
  uri: PropTypes.string.isRequired,
  caption: PropTypes.string.isRequired,
  credit: PropTypes.string.isRequired,
  kind: PropTypes.string,
});
