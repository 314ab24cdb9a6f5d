import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  colors,
  durations,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme';
import {useFeedback} from '../../tools/stores/FeedbackProvider';
import Banner from './Banner';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';

const SUCCESS_TIMEOUT_MS = 3000;
const ATTENTION_TIMEOUT_MS = 6000;

/** Drawn by FeedbackHost; screens open it with useToast(). */
const Toast = ({toast, onHide}) => {
  const {bottom} = useSafeAreaInsets();
  const clearance = useFeedback(state =>
    state.floatingButtonCount > 0 ? FLOATING_BUTTON_CLEARANCE : spacing.lg,
  );
  const {message, tone = 'success', actionLabel, onAction} = toast;
  const timeout =
    tone === 'success' && !onAction ? SUCCESS_TIMEOUT_MS : ATTENTION_TIMEOUT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, timeout);
    return () => clearTimeout(timer);
  }, [toast, timeout, onHide]);

  const handleAction = () => {
    onHide();
    onAction();
  };

  return (
    <View style={[styles.frame, {bottom: bottom + sizes.tabBar + clearance}]}>
      <Animated.View
        entering={FadeInDown.duration(durations.short)}
        style={styles.toast}>
        <Banner
          tone={tone}
          message={message}
          actionLabel={actionLabel}
          onAction={onAction && handleAction}
          style={styles.banner}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {width: '100%', maxWidth: sizes.formWidth},
  banner: {
    backgroundColor: colors.surfaceSelected,
    borderWidth: 0,
    boxShadow: shadows.floating,
  },
});

export default Toast;
