import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ADJUSTMENT_GROUPS, NEUTRAL_GRADE} from '../../constants/presets';
import {sizes, spacing} from '../../constants/theme';
import {useSavePreset} from '../../tools/api/presets';
import {
  Button,
  ErrorBanner,
  Header,
  Screen,
  TabStrip,
  useToast,
  useUnsavedChangesGuard,
} from '../common';
import AdjustmentTab from './AdjustmentTab';
import FilterStrip from './FilterStrip';
import FilterTab from './FilterTab';
import NameSheet from './NameSheet';
import Preview from './Preview';

const TAB_KEYS = ['filter', ...Object.keys(ADJUSTMENT_GROUPS)];
const SIDE_PANEL_WIDTH = 380;
// Header, filter strip, tabs and six sliders.
const CONTROLS_HEIGHT = 550;

const PresetForm = ({preset}) => {
  const {t} = useTranslation('presets');
  const navigation = useNavigation();
  const showToast = useToast();
  const saving = useSavePreset();
  const {control, formState, getValues, reset, setValue} = useForm({
    defaultValues: preset,
  });
  const name = useWatch({control, name: 'name'});
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  // 'rename', or 'save' when a new preset still needs its name.
  const [namePurpose, setNamePurpose] = useState(null);

  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const previewHeight = Math.min(
    width * 0.75,
    Math.max(height * 0.3, height - CONTROLS_HEIGHT),
  );

  const savePreset = () =>
    saving.mutate(getValues(), {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
        showToast(t('editor.saved'), {tone: 'success'});
      },
    });

  const submitName = newName => {
    setValue('name', newName, {shouldDirty: true});
    setNamePurpose(null);
    if (namePurpose === 'save') {
      savePreset();
    }
  };

  const selectFilter = filter => {
    setValue('filter', filter, {shouldDirty: true});
    setValue('filterStrength', NEUTRAL_GRADE.filterStrength, {
      shouldDirty: true,
    });
  };

  const resetGrade = () => {
    const values = getValues();
    const applyValues = newValues =>
      reset(newValues, {keepDefaultValues: true});
    applyValues({...values, ...NEUTRAL_GRADE});
    showToast(t('editor.resetDone'), {
      actionLabel: t('common:actions.undo'),
      onAction: () => applyValues(values),
    });
  };

  const renderTab = key =>
    key === 'filter' ? (
      <FilterTab
        control={control}
        onRename={() => setNamePurpose('rename')}
        onReset={resetGrade}
      />
    ) : (
      <AdjustmentTab control={control} names={ADJUSTMENT_GROUPS[key]} />
    );

  return (
    <Screen>
      <Header
        leading="close"
        title={name || t('new')}
        right={
          <Button
            variant="text"
            title={t('common:actions.save')}
            isLoading={saving.isPending}
            onPress={name ? savePreset : () => setNamePurpose('save')}
          />
        }
      />
      <ErrorBanner
        error={saving.error}
        onRetry={savePreset}
        style={styles.error}
      />
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <Preview
          isErrorHidden={saving.isError}
          control={control}
          style={isLandscape ? styles.fill : {height: previewHeight}}
        />
        <View style={isLandscape ? styles.sidePanel : styles.fill}>
          <FilterStrip control={control} onSelect={selectFilter} />
          <TabStrip
            tabs={TAB_KEYS.map(key => ({key, title: t(`tabs.${key}`)}))}
            initialKey="light"
            maxWidth={Infinity}
            swipeEnabled={false}
            renderTab={renderTab}
          />
        </View>
      </View>
      {namePurpose && (
        <NameSheet
          name={name}
          submitLabel={t(
            namePurpose === 'save' ? 'name.save' : 'common:actions.done',
          )}
          onSubmit={submitName}
          onClose={() => setNamePurpose(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  sidePanel: {width: SIDE_PANEL_WIDTH},
  error: {marginHorizontal: sizes.gutter, marginBottom: spacing.sm},
});

export default PresetForm;
