import {useEffect, useState} from 'react';

import {useEventStatistics} from '../api/events';
import {isAwaitingReview} from '../api/photoList';
import {usePhotos} from '../api/photos';
import {useFocusedQueryOptions} from '../api/useFocusedQueryOptions';
import {useUnsavedChanges} from './useUnsavedChanges';

export const REVIEW_FILTER = {awaitingReview: true};

const MIN_LOADED_COUNT = 10;
const DECISIONS = {
  approve: {fields: {isApproved: true}, undoFields: {isApproved: false}},
  hide: {
    fields: {isHidden: true},
    undoFields: {isHidden: false, isApproved: false},
  },
};

/** Sorts `photos` by first appearance, so an arrival never replaces the first. */
const useArrivalOrder = photos => {
  const [orderedIds, setOrderedIds] = useState([]);
  const knownIds = new Set(orderedIds);
  const newIds = photos.map(({id}) => id).filter(id => !knownIds.has(id));
  if (newIds.length > 0) {
    setOrderedIds([...orderedIds, ...newIds]);
  }
  const photosById = new Map(photos.map(photo => [photo.id, photo]));
  return orderedIds.flatMap(id => photosById.get(id) ?? []);
};

/**
 * The event's photos that await review. A decision ('approve' or 'hide') removes
 * its photo from `photos` at once and is saved in the background.
 */
export const useReviewQueue = eventId => {
  const {enabled: isLive, refetchInterval} = useFocusedQueryOptions();
  const query = usePhotos(eventId, REVIEW_FILTER, {isLive});
  const statistics = useEventStatistics(eventId, {
    enabled: isLive && query.hasMore,
    refetchInterval,
  }).data;
  const {changes, failedChanges, saveChange, retryChanges} =
    useUnsavedChanges(eventId);
  const [history, setHistory] = useState([]);

  const changedPhotos = Object.values(changes).map(({photo, fields}) => ({
    ...photo,
    ...fields,
  }));
  const photos = useArrivalOrder([
    ...query.items.filter(({id}) => !changes[id]),
    ...changedPhotos.filter(isAwaitingReview),
  ]);
  const unloadedCount = query.hasMore
    ? Math.max(0, (statistics?.awaitingReviewCount ?? 0) - query.items.length)
    : 0;

  useEffect(() => {
    if (photos.length < MIN_LOADED_COUNT && !query.loadMoreError) {
      query.loadMore();
    }
  });

  const decidePhoto = (photo, decision) => {
    setHistory(entries => [...entries, {photo, decision}]);
    saveChange(photo, DECISIONS[decision].fields);
  };

  const undoDecision = () => {
    const {photo, decision} = history.at(-1);
    setHistory(history.slice(0, -1));
    saveChange(photo, DECISIONS[decision].undoFields);
  };

  return {
    query,
    photos,
    waitingCount: photos.length + unloadedCount,
    hasUnsavedChanges: changedPhotos.length > 0,
    failedChanges,
    retryChanges,
    canUndo: history.length > 0,
    decidePhoto,
    undoDecision,
    clearHistory: () => setHistory([]),
  };
};
