import {useEffect} from 'react';
import {StatusBar} from 'react-native';

import {useEvent} from '../tools/api/events';
import {useSlideshowPhotos, useSlideshowSettings} from '../tools/api/slideshow';
import {useFocusedQueryOptions} from '../tools/api/useFocusedQueryOptions';
import {useServices} from '../tools/services/ServicesProvider';
import {Header, QueryState, Screen} from './common';
import {combineQueries} from './Slideshow/combineQueries';
import Playback from './SlideshowPlayer/Playback';

const KEEP_AWAKE_TAG = 'slideshow';

/** Route params: `eventId`, and any `unsavedChanges` of the setup screen. */
const SlideshowPlayer = ({route}) => {
  const {eventId, unsavedChanges} = route.params;
  const {keepAwake, orientation} = useServices();
  const options = useFocusedQueryOptions();
  const photosQuery = useSlideshowPhotos(eventId, {isLive: options.enabled});
  const query = combineQueries([
    useEvent(eventId, options),
    useSlideshowSettings(eventId, options),
    photosQuery,
  ]);

  useEffect(() => {
    orientation.lockLandscape();
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => {
      orientation.reset();
      keepAwake.deactivate(KEEP_AWAKE_TAG);
    };
  }, [keepAwake, orientation]);

  // Playback outlasts every error but the event's deletion.
  if (!query.data || query.error?.code === 'event_not_found') {
    return (
      <Screen>
        <Header leading="close" />
        <QueryState query={{...query, data: undefined}} />
      </Screen>
    );
  }
  const [event, settings, {photos}] = query.data;
  return (
    <>
      <StatusBar hidden />
      <Playback
        event={event}
        settings={{...settings, ...unsavedChanges}}
        photos={photos}
        isOffline={photosQuery.isError}
      />
    </>
  );
};

export default SlideshowPlayer;
