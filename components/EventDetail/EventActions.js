import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {Button, Row} from '../common';
import {useOpenShoot} from './useOpenShoot';

const LINKS = [
  {routeName: 'SlideshowSetup', labelKey: 'slideshow', icon: 'play-outline'},
  {routeName: 'Line', labelKey: 'line', icon: 'chatbubble-outline'},
  {routeName: 'Ftp', labelKey: 'ftp', icon: 'server-outline'},
];

const EventActions = ({eventId}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {isShooting, openShoot} = useOpenShoot(eventId);

  return (
    <Row style={styles.actions}>
      <Button
        icon="camera"
        title={t(isShooting ? 'overview.resumeShoot' : 'overview.shoot')}
        onPress={openShoot}
        style={styles.shoot}
      />
      {LINKS.map(({routeName, labelKey, icon}) => (
        <Button
          key={routeName}
          variant="secondary"
          icon={icon}
          title={t(`overview.${labelKey}`)}
          onPress={() => navigation.navigate(routeName, {eventId})}
          style={styles.link}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: {flexWrap: 'wrap'},
  shoot: {width: '100%'},
  link: {flexGrow: 1, paddingHorizontal: spacing.sm},
});

export default EventActions;
