import PropTypes from 'prop-types';
import Svg, { Path } from 'react-native-svg';

const LOGO_SIZE = 64;

export function Logo({ color }) {
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE}>
      <Path
        fill={color}
        fillRule="evenodd"
        d="M22 10h20v13h6v10h6v10h6v11H4V43h6V33h6V23h6ZM29.5 15v7h5v-7ZM28.5 26L22 54h3l5.2-28ZM35.5 26L42 54h-3l-5.2-28Z"
      />
    </Svg>
  );
}

Logo.propTypes = { color: PropTypes.string.isRequired };
