import {Text} from '../common';

/** Text that scales with the slideshow. `color` is a hex colour, not a theme key. */
const SlideText = ({size, color, isBold = false, style, ...props}) => (
  <Text
    variant={isBold ? 'heading' : 'body'}
    align="center"
    allowFontScaling={false}
    style={[{color, fontSize: size, lineHeight: size * 1.45}, style]}
    {...props}
  />
);

export default SlideText;
