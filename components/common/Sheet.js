import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, durations, radii, sizes, spacing} from '../../constants/theme';
import {useFeedback} from '../../tools/stores/FeedbackProvider';
import FeedbackHost from './FeedbackHost';
import IconButton from './IconButton';
import Text from './Text';

/**
 * A modal bottom sheet whose content scrolls and stays above the keyboard. iOS
 * cannot present a system picker while a modal closes, so open the picker first
 * and close the sheet when it returns.
 */
const Sheet = ({isVisible, title, onClose, children}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const hasDialog = useFeedback(state => state.dialog !== null);
  const closeDialog = useFeedback(state => state.closeDialog);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      supportedOrientations={['portrait', 'landscape']}
      // Android sends Back to the modal, and not to a dialog inside it.
      onRequestClose={hasDialog ? () => closeDialog(false) : onClose}>
      <GestureHandlerRootView style={styles.root}>
        <FeedbackHost>
          <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.frame, {paddingTop: top + spacing.xxl}]}>
            <Animated.View
              entering={FadeInDown.duration(durations.medium)}
              style={[styles.sheet, {paddingBottom: bottom}]}>
              <View style={styles.header}>
                <Text role="heading" variant="header" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t('actions.close')}
                  color="textMuted"
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            </Animated.View>
          </KeyboardAvoidingView>
        </FeedbackHost>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    width: '100%',
    maxWidth: sizes.formWidth,
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xl,
  },
});

export default Sheet;
