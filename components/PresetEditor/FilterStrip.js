import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {FILTERS} from '../../constants/presets';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text, Touchable} from '../common';
import SampleThumbnail from '../Presets/SampleThumbnail';

const OPTION_WIDTH = 66;
const RING_WIDTH = 2;

const FilterStrip = ({control, onSelect}) => {
  const {t} = useTranslation('presets');
  const selectedFilter = useWatch({control, name: 'filter'});
  const scrollView = useRef(null);

  const revealSelection = () =>
    scrollView.current.scrollTo({
      x: Math.max(0, FILTERS.indexOf(selectedFilter) - 2) * OPTION_WIDTH,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={t('tabs.filter')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelection}
      style={styles.strip}
      contentContainerStyle={styles.options}>
      {FILTERS.map(filter => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onSelect(filter)}
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <SampleThumbnail
                path={`/presets/filters/${filter}/thumbnail`}
                style={styles.thumbnail}
              />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textMuted'}
              numberOfLines={1}>
              {t(`filters.${filter}.name`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  options: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.gutter - spacing.xs,
  },
  option: {minWidth: OPTION_WIDTH, alignItems: 'center'},
  ring: {
    padding: 1,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail + RING_WIDTH + 1,
  },
  selectedRing: {borderColor: colors.textPrimary},
  thumbnail: {width: 58, height: 58, borderRadius: radii.thumbnail},
});

export default FilterStrip;
