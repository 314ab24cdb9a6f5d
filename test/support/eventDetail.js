import {fireEvent, screen} from '@testing-library/react-native';

import {press} from './interactions';
import {renderApp} from './renderApp';

/** Renders the app on `tab` of the event's detail screen. */
export const renderEventDetail = ({account, event, tab = 'Overview'}) =>
  renderApp({
    account,
    route: 'EventDetail',
    params: {eventId: event.id, screen: tab},
  });

/** Opens a photo of the grid in the viewer, which needs a size to draw it. */
export const openPhoto = async fileName => {
  await press(fileName);
  fireEvent(await screen.findByTestId('photo-pager'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 600}},
  });
};
