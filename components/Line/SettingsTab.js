import {useTranslation} from 'react-i18next';

import {useLineSettings} from '../../tools/api/line';
import {Content, EmptyState, QueryState} from '../common';
import SettingsForm from './SettingsForm';

const SettingsTab = ({event}) => {
  const {t} = useTranslation('line');
  const query = useLineSettings(event.id);

  return (
    <QueryState query={query}>
      {settings =>
        settings.hasChannel ? (
          <SettingsForm event={event} settings={settings} />
        ) : (
          <Content onRefresh={query.refetch}>
            <EmptyState
              icon="chatbubble-ellipses-outline"
              title={t('noChannel.title')}
              message={t('noChannel.message')}
            />
          </Content>
        )
      }
    </QueryState>
  );
};

export default SettingsTab;
