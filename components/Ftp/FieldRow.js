import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useServices} from '../../tools/services/ServicesProvider';
import {IconButton, Text, useErrorToast, useToast} from '../common';

/** One value to enter on the camera. `children` are buttons before Copy. */
const FieldRow = ({
  name,
  value,
  displayValue = value,
  valueLabel,
  children,
}) => {
  const {t} = useTranslation('ftp');
  const {clipboard} = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  const copyValue = () =>
    clipboard.copy(value).then(() => showToast(t('fields.copied')), showError);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t(`fields.${name}`)}
        </Text>
        <Text variant="header" aria-label={valueLabel} style={styles.value}>
          {displayValue}
        </Text>
      </View>
      {children}
      {Boolean(value) && (
        <IconButton
          icon="copy-outline"
          label={t(`fields.copy.${name}`)}
          color="accent"
          size={sizes.icon}
          onPress={copyValue}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
  // Wide spacing helps to read one character at a time, and tells "rn" from "m".
  value: {letterSpacing: 1.2},
});

export default FieldRow;
