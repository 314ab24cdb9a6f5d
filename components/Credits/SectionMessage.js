import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useErrorMessage} from '../../tools/i18n/useErrorMessage';
import {Button, Card, Icon, LoadingState, Text} from '../common';

const MIN_HEIGHT = 120;

/** The loading, error or empty state of a section that has no rows to show. */
const SectionMessage = ({query, icon, emptyMessage}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isPending || (query.error && query.isFetching)) {
    return (
      <Card style={styles.card}>
        <LoadingState size="small" />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={sizes.iconLarge} color="textMuted" />
      <Text color="textMuted" align="center">
        {query.error ? getErrorMessage(query.error) : emptyMessage}
      </Text>
      {query.error && (
        <Button
          variant="text"
          title={t('actions.retry')}
          style={styles.retry}
          onPress={() => query.refetch()}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  retry: {marginVertical: -spacing.sm},
});

export default SectionMessage;
