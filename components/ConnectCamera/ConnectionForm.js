import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Brand,
  Transport,
  TRANSPORTS_BY_BRAND,
} from '../../modules/camera-link/src';
import {
  Button,
  Content,
  Screen,
  SectionLabel,
  SegmentedControl,
} from '../common';
import AddressSheet from './AddressSheet';
import BrandPicker from './BrandPicker';
import ConnectionFailure from './ConnectionFailure';
import ConnectionProgress from './ConnectionProgress';
import Instructions from './Instructions';
import KnownCameras from './KnownCameras';
import {TRANSPORT_ICONS} from './transportIcons';
import {useConnectionAttempt} from './useConnectionAttempt';
import {useKnownCameras} from './useKnownCameras';

const DEFAULT_CHOICE = {brand: Brand.CANON, transport: Transport.WIFI};
const TRANSPORT_ORDER = [Transport.WIFI, Transport.USB, Transport.HOTSPOT];

const ConnectionForm = ({event, header}) => {
  const {t} = useTranslation('camera');
  const {attempt, startAttempt, cancelAttempt} = useConnectionAttempt(event);
  const {cameras, forgetCamera} = useKnownCameras();
  const [choice, setChoice] = useState(null);
  const [isAddressVisible, setIsAddressVisible] = useState(false);
  const scrollRef = useRef(null);

  const {brand, transport} = choice ?? cameras[0] ?? DEFAULT_CHOICE;
  const transportOptions = TRANSPORT_ORDER.filter(value =>
    TRANSPORTS_BY_BRAND[brand].includes(value),
  ).map(value => ({
    value,
    label: t(`transports.${value}`),
    icon: TRANSPORT_ICONS[value],
  }));

  const changeChoice = (nextBrand, nextTransport) => {
    const isSupported = TRANSPORTS_BY_BRAND[nextBrand].includes(nextTransport);
    cancelAttempt();
    setChoice({
      brand: nextBrand,
      transport: isSupported ? nextTransport : Transport.WIFI,
    });
  };

  const connect = request => {
    setChoice({brand: request.brand, transport: request.transport});
    setIsAddressVisible(false);
    startAttempt(request);
  };

  // A search that succeeded behind the sheet would close it while the user types.
  const openAddressSheet = () => {
    cancelAttempt();
    setIsAddressVisible(true);
  };

  const renderFooter = () => {
    if (!attempt) {
      return (
        <Button
          title={t('connect.findCamera')}
          icon="search"
          onPress={() => connect({brand, transport})}
        />
      );
    }
    return attempt.errorCode ? (
      <Button
        title={t('common:actions.retry')}
        icon="refresh"
        onPress={() => connect(attempt.request)}
      />
    ) : (
      <Button
        variant="secondary"
        title={t('common:actions.cancel')}
        onPress={cancelAttempt}
      />
    );
  };

  const AttemptStatus = attempt?.errorCode
    ? ConnectionFailure
    : ConnectionProgress;

  return (
    <Screen footer={renderFooter()}>
      {header}
      <Content
        ref={scrollRef}
        onContentSizeChange={() => attempt && scrollRef.current.scrollToEnd()}>
        {!attempt && (
          <KnownCameras
            cameras={cameras}
            onConnect={connect}
            onForget={forgetCamera}
          />
        )}
        <SectionLabel>{t('connect.camera')}</SectionLabel>
        <BrandPicker
          value={brand}
          onChange={value => changeChoice(value, transport)}
        />
        <SectionLabel>{t('connect.connection')}</SectionLabel>
        <SegmentedControl
          label={t('connect.connection')}
          options={transportOptions}
          value={transport}
          onChange={value => changeChoice(brand, value)}
        />
        <SectionLabel>{t('connect.instructions')}</SectionLabel>
        <Instructions brand={brand} transport={transport} hasTip={!attempt} />
        {attempt && (
          <AttemptStatus
            {...attempt}
            eventId={event.id}
            onEnterAddress={
              transport === Transport.USB ? undefined : openAddressSheet
            }
          />
        )}
      </Content>
      <AddressSheet
        isVisible={isAddressVisible}
        onClose={() => setIsAddressVisible(false)}
        onSubmit={address => connect({brand, transport, address})}
      />
    </Screen>
  );
};

export default ConnectionForm;
