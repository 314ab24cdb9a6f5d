import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';

import {colors} from '../constants/theme';
import {navigationRef} from '../tools/navigation';
import {useServices} from '../tools/services/ServicesProvider';
import {createLinkingOptions} from './Navigation/createLinkingOptions';
import {signedInRoutes, signedOutRoutes} from './Navigation/routes';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
    text: colors.textPrimary,
  },
};

// A full-screen back swipe would compete with sliders, pagers and review cards.
const screenOptions = {headerShown: false, fullScreenGestureEnabled: false};

const Navigation = ({isSignedIn}) => {
  const {linking} = useServices();
  const linkingOptions = useMemo(
    () => createLinkingOptions(linking, isSignedIn),
    [linking, isSignedIn],
  );
  const routes = isSignedIn ? signedInRoutes : signedOutRoutes;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linkingOptions}>
      <Stack.Navigator screenOptions={screenOptions}>
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
