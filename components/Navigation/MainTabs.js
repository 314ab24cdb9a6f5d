import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import Credits from '../Credits';
import Events from '../Events';
import Presets from '../Presets';
import Settings from '../Settings';
import Shoot from '../Shoot';
import {useTabOptions} from './useTabOptions';

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Events', component: Events, icon: 'albums'},
  {name: 'Presets', component: Presets, icon: 'color-filter'},
  {name: 'Shoot', component: Shoot, icon: 'camera'},
  {name: 'Credits', component: Credits, icon: 'wallet'},
  {name: 'Settings', component: Settings, icon: 'settings'},
];

const MainTabs = () => {
  const {t} = useTranslation();
  const getTabOptions = useTabOptions();

  return (
    <Tab.Navigator>
      {TABS.map(({name, component, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={getTabOptions(t(`tabs.${name}`), icon)}
        />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabs;
