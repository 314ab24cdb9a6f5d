import {useTranslation} from 'react-i18next';

import {NEUTRAL_GRADE} from '../constants/presets';
import {usePresets} from '../tools/api/presets';
import {EmptyState, Header, QueryState, Screen} from './common';
import PresetForm from './PresetEditor/PresetForm';

const NEW_PRESET = {name: '', ...NEUTRAL_GRADE};

const PresetEditor = ({route}) => {
  const {t} = useTranslation('presets');
  const presetId = route.params?.presetId;
  const presets = usePresets();
  const preset = presetId
    ? presets.items.find(({id}) => id === presetId)
    : NEW_PRESET;

  return preset ? (
    <PresetForm key={presetId} preset={preset} />
  ) : (
    <Screen>
      <Header leading="close" title={t('editor.title')} />
      <QueryState query={presets}>
        {() => (
          <EmptyState
            icon="color-filter-outline"
            title={t('errors.preset_not_found')}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default PresetEditor;
