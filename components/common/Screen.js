import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../../constants/theme';
import {useBottomInset, useGutter} from './layout';

/**
 * The frame of every screen: background and safe areas. Its children are
 * usually a Header and a Content, Form or list. `footer` stays at the bottom.
 */
const Screen = ({footer, style, children}) => {
  const {top, left, right} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const gutter = useGutter();

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        },
        style,
      ]}>
      <View style={styles.body}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingHorizontal: gutter}]}>
          {footer}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {gap: spacing.sm, paddingVertical: spacing.md},
});

export default Screen;
