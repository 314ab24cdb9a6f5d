import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';

const LoadingState = ({size = 'large'}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t('loading')}
        size={size}
        color={colors.accent}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
});

export default LoadingState;
