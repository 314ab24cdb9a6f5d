import {useCameraSession} from '../tools/stores/CameraSessionProvider';
import {LoadingState, Screen} from './common';
import EventChooser from './Shoot/EventChooser';
import LiveSession from './Shoot/LiveSession';

const Shoot = () => {
  const isLoaded = useCameraSession(state => state.isLoaded);
  const session = useCameraSession(state => state.session);

  if (!isLoaded) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return session ? (
    <LiveSession key={session.id} session={session} />
  ) : (
    <EventChooser />
  );
};

export default Shoot;
