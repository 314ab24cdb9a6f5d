import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ErrorCode} from '../../modules/camera-link/src';
import {useServices} from '../../tools/services/ServicesProvider';
import {Banner, Button} from '../common';
import {useFailureText} from './useFailureText';

const ConnectionFailure = ({request, errorCode, eventId, onEnterAddress}) => {
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const {linking} = useServices();
  const getFailureText = useFailureText();

  const settingsAction = {
    title: t('common:actions.openSettings'),
    onPress: () => linking.openSettings(),
  };
  const addressAction = onEnterAddress && {
    title: t('address.open'),
    onPress: onEnterAddress,
  };
  const ftpAction = {
    title: t('connect.useFtp'),
    onPress: () => navigation.navigate('Ftp', {eventId}),
  };
  const action = {
    [ErrorCode.LOCAL_NETWORK_DENIED]: settingsAction,
    [ErrorCode.USB_PERMISSION_DENIED]: settingsAction,
    [ErrorCode.NOT_FOUND]: addressAction,
    [ErrorCode.INVALID_ADDRESS]: addressAction,
    [ErrorCode.SONY_ACCESS_AUTHENTICATION]: ftpAction,
    [ErrorCode.CANNOT_SAVE_TO_CARD]: ftpAction,
  }[errorCode];

  return (
    <View>
      <Banner tone="danger" {...getFailureText(errorCode, request)} />
      {action && <Button variant="text" {...action} />}
    </View>
  );
};

export default ConnectionFailure;
