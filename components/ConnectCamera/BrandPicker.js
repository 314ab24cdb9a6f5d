import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {Brand} from '../../modules/camera-link/src';
import {Card, Icon, Row, Text} from '../common';

const BrandPicker = ({value, onChange}) => {
  const {t} = useTranslation('camera');
  return (
    <Row role="radiogroup" aria-label={t('connect.camera')}>
      {Object.values(Brand).map(brand => {
        const isSelected = brand === value;
        return (
          <Card
            key={brand}
            role="radio"
            aria-label={t(`brands.${brand}`)}
            aria-checked={isSelected}
            onPress={() => onChange(brand)}
            style={[styles.card, isSelected && styles.selected]}>
            <Icon
              name={isSelected ? 'camera' : 'camera-outline'}
              size={sizes.iconLarge}
              color={isSelected ? 'accent' : 'textMuted'}
            />
            <Text variant="rowTitle">{t(`brands.${brand}`)}</Text>
          </Card>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  selected: {backgroundColor: colors.accentSurface, borderColor: colors.accent},
});

export default BrandPicker;
