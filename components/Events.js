import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';
import {useEventSearch} from '../tools/events/useEventSearch';
import {
  Content,
  EmptyState,
  FloatingButton,
  IconButton,
  LargeHeader,
  QueryState,
  Screen,
  useGutter,
} from './common';
import BalancePill from './Events/BalancePill';
import EventList from './Events/EventList';
import SearchHeader from './Events/SearchHeader';
import UploadBanners from './Uploads/UploadBanners';

const Events = ({navigation}) => {
  const {t} = useTranslation('events');
  const gutter = useGutter();
  // null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const search = searchText?.trim();
  const query = useEventSearch(searchText ?? '');
  const hasEvents = query.items.length > 0;
  const {refetch} = query;

  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  const openEditor = () => navigation.navigate('EventEditor');

  const renderEmptyState = () => (
    <Content onRefresh={refetch}>
      {search ? (
        <EmptyState
          icon="search-outline"
          title={t('list.noResults')}
          message={t('list.noResultsMessage', {search})}
          style={styles.noResults}
        />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={t('list.empty')}
          message={t('list.emptyMessage')}
          actionLabel={t('newEvent')}
          actionIcon="add"
          onAction={openEditor}
        />
      )}
    </Content>
  );

  return (
    <Screen>
      {searchText === null ? (
        <LargeHeader
          title={t('common:tabs.Events')}
          right={
            <>
              {hasEvents && (
                <IconButton
                  icon="search"
                  label={t('list.search')}
                  color="textSecondary"
                  onPress={() => setSearchText('')}
                />
              )}
              <BalancePill />
            </>
          }
        />
      ) : (
        <SearchHeader
          text={searchText}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(null)}
        />
      )}
      <UploadBanners style={[styles.banners, {marginHorizontal: gutter}]} />
      <QueryState query={query}>
        {() =>
          hasEvents ? (
            <EventList query={query} isSearchResult={Boolean(search)} />
          ) : (
            renderEmptyState()
          )
        }
      </QueryState>
      {hasEvents && searchText === null && (
        <FloatingButton title={t('newEvent')} icon="add" onPress={openEditor} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banners: {marginBottom: spacing.md},
  // Stays above the keyboard.
  noResults: {flexGrow: 0},
});

export default Events;
