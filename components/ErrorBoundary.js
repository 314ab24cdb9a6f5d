import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {ErrorBoundary as Boundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {useServices} from '../tools/services/ServicesProvider';
import {useAuth} from '../tools/stores/AuthProvider';
import {EmptyState, Screen} from './common';

const RecoveryScreen = ({resetErrorBoundary}) => {
  const {t} = useTranslation('account');

  // A crash at start happens before navigation would hide the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        actionIcon="refresh"
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
};

/** Reports a rendering error with the user's id, and offers to start again. */
const ErrorBoundary = ({children}) => {
  const {crashReporter} = useServices();
  const userId = useAuth(state => state.user?.id);

  useEffect(() => {
    crashReporter.setUser(userId);
  }, [crashReporter, userId]);

  const reportError = error => {
    // An error in the first render is caught before the effect above runs.
    crashReporter.setUser(userId);
    crashReporter.report(error);
  };

  return (
    <Boundary FallbackComponent={RecoveryScreen} onError={reportError}>
      {children}
    </Boundary>
  );
};

export default ErrorBoundary;
