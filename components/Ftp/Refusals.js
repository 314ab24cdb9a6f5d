import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {useClearFtpRefusals} from '../../tools/api/ftp';
import {useFormat} from '../../tools/i18n/useFormat';
import {openTab} from '../../tools/navigation';
import {
  Button,
  Icon,
  ListGroup,
  SectionLabel,
  Text,
  useErrorToast,
} from '../common';

const CREDIT_REASONS = ['no_credits', 'waiting_for_credits'];
const DEFAULT_ICON = {name: 'alert-circle-outline', color: 'danger'};
const ICONS = {
  no_credits: {name: 'wallet-outline', color: 'warning'},
  unsupported_format: {name: 'remove-circle-outline', color: 'textMuted'},
  waiting_for_credits: {name: 'time-outline', color: 'warning'},
};

const RefusalRow = ({group}) => {
  const {t} = useTranslation('ftp');
  const {formatDateTime} = useFormat();
  const {reason, fileCount, lastFileName, lastRefusedAt} = group;
  const fileNames =
    fileCount > 1
      ? t('refusals.files', {name: lastFileName, otherCount: fileCount - 1})
      : lastFileName;

  return (
    <View accessible style={styles.row}>
      <Icon {...(ICONS[reason] ?? DEFAULT_ICON)} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`refusals.${reason}.title`)}</Text>
        <Text color="textSecondary">{t(`refusals.${reason}.message`)}</Text>
        <Text variant="caption" color="textMuted">
          {`${fileNames} · ${formatDateTime(lastRefusedAt)}`}
        </Text>
      </View>
    </View>
  );
};

/** The files that did not become photos, grouped by reason. */
const Refusals = ({credential}) => {
  const {t} = useTranslation('ftp');
  const showError = useErrorToast();
  const clearing = useClearFtpRefusals(credential);
  const reasons = credential.refusals.map(group => group.reason);
  if (reasons.length === 0) {
    return null;
  }

  return (
    <>
      <View style={styles.header}>
        <SectionLabel style={styles.label}>{t('refusals.title')}</SectionLabel>
        {reasons.some(reason => reason !== 'waiting_for_credits') && (
          <Button
            variant="text"
            title={t('common:actions.clear')}
            isLoading={clearing.isPending}
            onPress={() => clearing.mutate(undefined, {onError: showError})}
            style={styles.clear}
          />
        )}
      </View>
      <ListGroup>
        {credential.refusals.map(group => (
          <RefusalRow key={group.reason} group={group} />
        ))}
      </ListGroup>
      {reasons.some(reason => CREDIT_REASONS.includes(reason)) && (
        <Button
          title={t('refusals.addCredits')}
          onPress={() => openTab('Credits')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  label: {flex: 1, marginTop: 0, marginBottom: 0},
  clear: {paddingRight: 0},
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: 2},
});

export default Refusals;
