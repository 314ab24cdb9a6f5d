import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {Button, ErrorBanner} from '../common';

/** The button of a `form` from useAccountForm, below its failure if it has one. */
const SubmitButton = ({form, ...props}) => (
  <View style={styles.container}>
    <ErrorBanner error={form.error} onRetry={form.submit} />
    <Button isLoading={form.isSubmitting} onPress={form.submit} {...props} />
  </View>
);

const styles = StyleSheet.create({
  container: {gap: spacing.md, marginTop: spacing.sm},
});

export default SubmitButton;
