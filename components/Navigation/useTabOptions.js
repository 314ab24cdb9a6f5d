import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../../constants/theme';
import {Icon, Text} from '../common';

const getTabColor = isFocused => (isFocused ? 'textPrimary' : 'textMuted');

/** Returns a function that builds the options of one bottom tab. */
export const useTabOptions = () => {
  const {bottom} = useSafeAreaInsets();

  return (title, icon) => ({
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, {height: sizes.tabBar + bottom}],
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={sizes.iconLarge}
        color={getTabColor(focused)}
      />
    ),
    tabBarLabel: ({focused}) => (
      <Text
        variant="tabLabel"
        color={getTabColor(focused)}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    ),
  });
};

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs / 2,
    backgroundColor: colors.surface,
    borderTopWidth: 0,
    elevation: 0,
  },
});
