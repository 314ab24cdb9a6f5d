import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {radii} from '../../constants/theme';
import {usePresets} from '../../tools/api/presets';
import {
  ErrorBanner,
  ListGroup,
  ListRow,
  LoadingState,
  Sheet,
  Text,
} from '../common';
import SampleThumbnail from '../Presets/SampleThumbnail';

const PresetField = ({control, name}) => {
  const {t} = useTranslation('events');
  const {field} = useController({control, name});
  const presets = usePresets();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{id: null, name: t('editor.noPreset')}, ...presets.items];

  const selectPreset = presetId => {
    field.onChange(presetId);
    setIsOpen(false);
  };

  return (
    <>
      <ListRow
        hasChevron
        icon="color-filter-outline"
        title={t('editor.preset')}
        value={options.find(option => option.id === field.value)?.name}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        isVisible={isOpen}
        title={t('editor.preset')}
        onClose={() => setIsOpen(false)}>
        <Text color="textMuted">{t('editor.presetHint')}</Text>
        <ErrorBanner error={presets.error} onRetry={presets.refetch} />
        <ListGroup>
          {options.map(option => (
            <ListRow
              key={option.id ?? 'none'}
              left={
                option.id && (
                  <SampleThumbnail
                    path={`/presets/${option.id}/thumbnail`}
                    version={option.updatedAt}
                    style={styles.thumbnail}
                  />
                )
              }
              title={option.name}
              isSelected={option.id === field.value}
              onPress={() => selectPreset(option.id)}
            />
          ))}
        </ListGroup>
        {presets.isPending && <LoadingState size="small" />}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {width: 36, height: 36, borderRadius: radii.thumbnail},
});

export default PresetField;
