const SIGNED_OUT_CONFIG = {screens: {SignIn: ''}};

const SIGNED_IN_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Events: 'events',
        Presets: 'presets',
        Shoot: 'shoot',
        Credits: 'credits',
        Settings: 'settings',
      },
    },
    EventDetail: 'events/:eventId',
  },
};

/** Maps shutterbeam:// links to routes. */
export const createLinkingOptions = (linking, isSignedIn) => ({
  prefixes: ['shutterbeam://'],
  config: isSignedIn ? SIGNED_IN_CONFIG : SIGNED_OUT_CONFIG,
  getInitialURL: linking.getInitialUrl,
  subscribe: linking.subscribe,
});
