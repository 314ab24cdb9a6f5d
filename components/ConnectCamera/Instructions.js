import {useTranslation} from 'react-i18next';

import {Brand} from '../../modules/camera-link/src';
import {Text} from '../common';
import NumberedSteps from '../common/NumberedSteps';

const listStepKeys = (brand, transport) => {
  const menuKeys = [
    `steps.${brand}.${transport}`,
    // A Sony saves to the connected device only, unless its own menu says otherwise.
    ...(brand === Brand.SONY ? ['steps.sony.saveSettings'] : []),
  ];
  return {
    wifi: [...menuKeys, 'steps.joinWifi', 'steps.confirmPairing'],
    hotspot: ['steps.startHotspot', ...menuKeys, 'steps.confirmPairing'],
    usb: [...menuKeys, 'steps.plugIn', 'steps.allowAccess'],
  }[transport];
};

const Instructions = ({brand, transport, hasTip}) => {
  const {t} = useTranslation('camera');
  return (
    <>
      <NumberedSteps
        steps={listStepKeys(brand, transport).map(key => t(key))}
      />
      {hasTip && (
        <Text variant="caption" color="textMuted">
          {t('steps.tip')}
        </Text>
      )}
    </>
  );
};

export default Instructions;
