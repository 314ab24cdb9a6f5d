import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import FeedbackHost from './components/common/FeedbackHost';
import ErrorBoundary from './components/ErrorBoundary';
import Navigation from './components/Navigation';
import {bundledFonts} from './constants/fonts';
import {colors} from './constants/theme';
import ApiProvider from './tools/api/ApiProvider';
import {useFtpPasswordCleanup} from './tools/ftp/useFtpPasswordStore';
import LanguageProvider from './tools/i18n/LanguageProvider';
import ServicesProvider from './tools/services/ServicesProvider';
import AuthProvider, {useAuth} from './tools/stores/AuthProvider';
import CameraSessionProvider from './tools/stores/CameraSessionProvider';
import FeedbackProvider from './tools/stores/FeedbackProvider';
import NotificationsProvider from './tools/stores/NotificationsProvider';
import PurchasesProvider from './tools/stores/PurchasesProvider';
import UploadsProvider from './tools/stores/UploadsProvider';

SplashScreen.preventAutoHideAsync();

const SignedInApp = () => (
  <UploadsProvider>
    <CameraSessionProvider>
      <PurchasesProvider>
        <NotificationsProvider>
          <Navigation isSignedIn />
        </NotificationsProvider>
      </PurchasesProvider>
    </CameraSessionProvider>
  </UploadsProvider>
);

// The key discards every cache and store when the user changes.
const UserScope = () => {
  const userId = useAuth(state => state.user?.id);
  useFtpPasswordCleanup();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ErrorBoundary>
      <ApiProvider key={userId} userId={userId}>
        {userId ? <SignedInApp /> : <Navigation isSignedIn={false} />}
      </ApiProvider>
    </ErrorBoundary>
  );
};

const App = ({services}) => {
  const [areFontsLoaded, fontError] = useFonts(bundledFonts);

  useEffect(() => {
    services.orientation.reset();
  }, [services]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <LanguageProvider>
              <AuthProvider>
                <FeedbackProvider>
                  <FeedbackHost>
                    <UserScope />
                  </FeedbackHost>
                </FeedbackProvider>
              </AuthProvider>
            </LanguageProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});

export default App;
