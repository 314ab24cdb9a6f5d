import {createNavigationContainerRef} from '@react-navigation/native';

/** Navigates from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef();

/** Returns to the main tabs and selects `tabName`, from any screen. */
export const openTab = (tabName, params) =>
  navigationRef.navigate('Tabs', {screen: tabName, params}, {pop: true});
