import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';

import {sizes, spacing} from '../constants/theme';
import {usePresets} from '../tools/api/presets';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  IconButton,
  LargeHeader,
  PullToRefresh,
  QueryState,
  Screen,
  useGutter,
} from './common';
import PresetActions from './Presets/PresetActions';
import PresetCard from './Presets/PresetCard';

const Presets = ({navigation}) => {
  const {t} = useTranslation('presets');
  const presets = usePresets();
  const [selectedPreset, setSelectedPreset] = useState(null);
  const gutter = useGutter();
  const gridWidth = useWindowDimensions().width - 2 * gutter;
  const columnCount = gridWidth < sizes.formWidth ? 2 : 3;
  const cardWidth = (gridWidth - spacing.md * (columnCount - 1)) / columnCount;

  const openEditor = preset =>
    navigation.navigate('PresetEditor', {presetId: preset?.id});

  const renderGrid = () => (
    <>
      <FlatList
        key={columnCount}
        data={presets.items}
        numColumns={columnCount}
        renderItem={({item}) => (
          <PresetCard
            preset={item}
            maxWidth={cardWidth}
            onPress={() => openEditor(item)}
            onShowActions={() => setSelectedPreset(item)}
          />
        )}
        onEndReached={presets.loadMore}
        refreshControl={<PullToRefresh onRefresh={presets.refetch} />}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.grid, {paddingHorizontal: gutter}]}
      />
      <FloatingButton
        icon="add"
        title={t('new')}
        onPress={() => openEditor()}
      />
    </>
  );

  const renderEmptyState = () => (
    <EmptyState
      icon="color-filter-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      actionIcon="add"
      actionLabel={t('new')}
      onAction={() => openEditor()}
    />
  );

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.Presets')}
        right={
          <IconButton
            icon="ribbon-outline"
            label={t('branding:title')}
            onPress={() => navigation.navigate('Branding')}
            style={styles.brandingButton}
          />
        }
      />
      <QueryState query={presets}>
        {presets.items.length > 0 ? renderGrid : renderEmptyState}
      </QueryState>
      {selectedPreset && (
        <PresetActions
          preset={selectedPreset}
          onEdit={() => openEditor(selectedPreset)}
          onClose={() => setSelectedPreset(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  brandingButton: {marginRight: -spacing.md},
  grid: {gap: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  row: {gap: spacing.md},
});

export default Presets;
