import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '../../constants/theme';

export const useIsTablet = () => {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= sizes.tabletWidth;
};

/** Returns the bottom safe area inset, or 0 where a tab bar covers it. */
export const useBottomInset = () => {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
};

/** Returns the horizontal padding that centres content of at most `maxWidth`. */
export const useGutter = (maxWidth = sizes.contentWidth) => {
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return Math.max(sizes.gutter, (width - left - right - maxWidth) / 2);
};
