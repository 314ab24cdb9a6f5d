import {useTranslation} from 'react-i18next';
import {Text as NativeText} from 'react-native';

import {colors, fontFamilies, typography} from '../../constants/theme';

const THAI_OR_JAPANESE = /[\u0E00-\u0E7F\u3040-\u9FFF]/;

/** Returns the font style of a `typography` variant for the language and `text`. */
export const useTextStyle = (variant, text) => {
  const {i18n} = useTranslation();
  const {fontSize, weight, isTabular} = typography[variant];
  const fontVariant = isTabular ? ['tabular-nums'] : undefined;

  // Inter has no Thai or Japanese glyphs, and Thai marks need taller lines.
  const needsSystemFont =
    (i18n.language !== 'en' && !isTabular) ||
    (typeof text === 'string' && THAI_OR_JAPANESE.test(text));
  if (needsSystemFont) {
    const lineHeight = Math.round(fontSize * 1.55);
    return {fontSize, lineHeight, fontWeight: `${weight}`};
  }
  const lineHeight = Math.round(fontSize * (isTabular ? 1.2 : 1.4));
  return {fontSize, lineHeight, fontFamily: fontFamilies[weight], fontVariant};
};

/** `variant` is a key of `typography` and `color` a key of `colors`. */
const Text = ({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={1.6}
    style={[
      useTextStyle(variant, props.children),
      {color: colors[color], textAlign: align},
      style,
    ]}
    {...props}
  />
);

export default Text;
