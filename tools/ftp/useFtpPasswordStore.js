import {useServices} from '../services/ServicesProvider';
import {useAuth, useSignOutListener} from '../stores/AuthProvider';
import {createPasswordStore} from './passwordStore';

export const useFtpPasswordStore = () => {
  const {secureStorage, storage} = useServices();
  const userId = useAuth(state => state.user?.id);
  return createPasswordStore({secureStorage, storage, userId});
};

/** A sign-out keeps the passwords, because cameras are already set up with them. */
export const useFtpPasswordCleanup = () => {
  const passwordStore = useFtpPasswordStore();
  useSignOutListener(
    ({reason}) => reason === 'deleted' && passwordStore.removeAllPasswords(),
  );
};
