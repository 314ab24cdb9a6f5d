import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Brand} from '../../modules/camera-link/src';
import {NumberedSteps, SectionLabel, SegmentedControl, Text} from '../common';

const SetupSteps = () => {
  const {t} = useTranslation('ftp');
  const [brand, setBrand] = useState(Brand.CANON);

  return (
    <>
      <SectionLabel>{t('setup.title')}</SectionLabel>
      <SegmentedControl
        label={t('camera:connect.camera')}
        options={Object.values(Brand).map(value => ({
          value,
          label: t(`camera:brands.${value}`),
        }))}
        value={brand}
        onChange={setBrand}
      />
      <NumberedSteps
        steps={[
          t(`setup.${brand}.menu`),
          t('setup.network'),
          t('setup.login'),
          t(`setup.${brand}.transfer`),
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t('setup.tip')}
      </Text>
    </>
  );
};

export default SetupSteps;
