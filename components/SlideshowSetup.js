import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useEvent} from '../tools/api/events';
import {
  useAutosaveSlideshow,
  useSlideshowPhotos,
  useSlideshowSettings,
} from '../tools/api/slideshow';
import {useFocusedQueryOptions} from '../tools/api/useFocusedQueryOptions';
import {useErrorMessage} from '../tools/i18n/useErrorMessage';
import {
  Banner,
  Button,
  Content,
  Header,
  QueryState,
  Row,
  Screen,
  useUnsavedChangesGuard,
} from './common';
import {combineQueries} from './Slideshow/combineQueries';
import Preview from './SlideshowSetup/Preview';
import SettingsFields from './SlideshowSetup/SettingsFields';
import VenueSheet from './SlideshowSetup/VenueSheet';

/** Route params: `eventId`. Changes are saved as they are made. */
const SlideshowSetup = ({navigation, route}) => {
  const {eventId} = route.params;
  const {t} = useTranslation('slideshow');
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();
  const options = useFocusedQueryOptions();
  const eventQuery = useEvent(eventId, options);
  const query = combineQueries([
    eventQuery,
    useSlideshowSettings(eventId, options),
  ]);
  const photosQuery = useSlideshowPhotos(eventId, {isLive: isFocused});
  const {unsavedChanges, error, save} = useAutosaveSlideshow(eventId);
  const [isVenueSheetVisible, setIsVenueSheetVisible] = useState(false);
  useUnsavedChangesGuard(Boolean(error));

  const footer = query.data && (
    <>
      {error && (
        <Banner
          title={t('notSaved')}
          message={getErrorMessage(error)}
          actionLabel={t('common:actions.retry')}
          onAction={save}
        />
      )}
      <Row>
        <Button
          variant="secondary"
          icon="tv-outline"
          title={t('venue.title')}
          onPress={() => setIsVenueSheetVisible(true)}
          style={styles.action}
        />
        <Button
          icon="play"
          title={t('play')}
          onPress={() =>
            navigation.navigate('SlideshowPlayer', {eventId, unsavedChanges})
          }
          style={styles.action}
        />
      </Row>
    </>
  );

  const renderForm = ([event, savedSettings]) => {
    const settings = {...savedSettings, ...unsavedChanges};
    return (
      <>
        <Preview
          event={event}
          settings={settings}
          photosQuery={photosQuery}
          isPaused={!isFocused}
        />
        <Content>
          <SettingsFields event={event} settings={settings} onChange={save} />
        </Content>
        <VenueSheet
          event={event}
          isVisible={isVenueSheetVisible}
          onClose={() => setIsVenueSheetVisible(false)}
        />
      </>
    );
  };

  return (
    <Screen footer={footer}>
      <Header title={t('title')} subtitle={eventQuery.data?.name} />
      {/* A failed save has its own banner, in the footer. */}
      <QueryState query={error ? {...query, error: null} : query}>
        {renderForm}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  action: {flex: 1},
});

export default SlideshowSetup;
