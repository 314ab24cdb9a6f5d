import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {NEUTRAL_GRADE} from '../../constants/presets';
import {spacing} from '../../constants/theme';
import {useResetSample, useSample} from '../../tools/api/presets';
import {
  Content,
  ListGroup,
  ListRow,
  SliderField,
  Text,
  useErrorToast,
} from '../common';

const FilterTab = ({control, onRename, onReset}) => {
  const {t} = useTranslation('presets');
  const [name, filter] = useWatch({control, name: ['name', 'filter']});
  const showError = useErrorToast();
  const hasOwnSample = Boolean(useSample().data?.id);
  const sampleReset = useResetSample();

  return (
    <Content maxWidth={Infinity} contentStyle={styles.content}>
      <Text color="textMuted">{t(`filters.${filter}.description`)}</Text>
      {filter !== 'none' && (
        <SliderField
          control={control}
          name="filterStrength"
          label={t('editor.strength')}
          min={0}
          max={100}
          defaultValue={NEUTRAL_GRADE.filterStrength}
        />
      )}
      <ListGroup>
        <ListRow
          hasChevron
          icon="text-outline"
          title={t('name.label')}
          value={name}
          onPress={onRename}
        />
        {hasOwnSample && (
          <ListRow
            icon="image-outline"
            title={t('sample.reset')}
            disabled={sampleReset.isPending}
            onPress={() => sampleReset.mutate(undefined, {onError: showError})}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={t('editor.reset')}
          onPress={onReset}
        />
      </ListGroup>
    </Content>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: spacing.md},
});

export default FilterTab;
