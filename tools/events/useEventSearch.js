import {useEffect, useState} from 'react';

import {useEvents} from '../api/events';

const DEBOUNCE_MS = 250;

const normalizeText = text => text.normalize('NFKC').trim().toLowerCase();

/**
 * Lists the events whose name contains `text`. The cached list is filtered until
 * the server answers, so search also works offline.
 */
export const useEventSearch = text => {
  const search = text.trim();
  const [debouncedSearch, setDebouncedSearch] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [search]);

  const allEvents = useEvents();
  const results = useEvents(debouncedSearch);
  if (!search) {
    return allEvents;
  }
  if (search === debouncedSearch && results.data) {
    return results;
  }
  return {
    ...results,
    data: allEvents.data,
    items: allEvents.items.filter(event =>
      normalizeText(event.name).includes(normalizeText(search)),
    ),
  };
};
