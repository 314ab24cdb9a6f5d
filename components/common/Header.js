import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import IconButton from './IconButton';
import Text from './Text';

const LEADING_ICONS = {back: 'chevron-back', close: 'close'};

/**
 * The centred header of a screen. `leading` is 'back', 'close' or 'none';
 * `right` is usually an IconButton or a text Button.
 */
const Header = ({title, subtitle, leading = 'back', onLeadingPress, right}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Both sides take the width of `right`, which keeps the title centred.
  const [rightWidth, setRightWidth] = useState(0);

  return (
    <View style={styles.header}>
      <View style={[styles.side, {width: rightWidth}]}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`actions.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="header" align="center" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View
        style={[styles.side, styles.right]}
        onLayout={event => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    marginBottom: spacing.xs,
  },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  right: {justifyContent: 'flex-end'},
  titles: {flex: 1},
});

export default Header;
