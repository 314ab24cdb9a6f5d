import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {colors, durations, radii, spacing} from '../../constants/theme';
import Button from './Button';
import Text from './Text';

/** Drawn by FeedbackHost; screens open it with useConfirm(). */
const ConfirmDialog = ({dialog, onClose}) => {
  const {t} = useTranslation();
  const {title, message, confirmLabel, cancelLabel, isDestructive} = dialog;

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [title, onClose]);

  return (
    <Animated.View
      entering={FadeIn.duration(durations.short)}
      style={styles.backdrop}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="header" align="center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </ScrollView>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          title={confirmLabel}
          onPress={() => onClose(true)}
        />
        <Button
          variant="secondary"
          title={cancelLabel ?? t('actions.cancel')}
          onPress={() => onClose(false)}
        />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  texts: {gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md},
});

export default ConfirmDialog;
