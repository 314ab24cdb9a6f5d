import Ionicons from '@expo/vector-icons/Ionicons';

import {colors, sizes} from '../../constants/theme';

/** A decorative Ionicons glyph; `color` is a key of `colors`. */
const Icon = ({name, size = sizes.icon, color = 'textPrimary', style}) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
    style={style}
  />
);

export default Icon;
