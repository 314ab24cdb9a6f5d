/** Keys that several areas read or invalidate. A prefix matches all below it. */
export const queryKeys = {
  balance: ['credits', 'balance'],
  events: ['events'],
  eventLists: ['events', 'list'],
  eventList: search => ['events', 'list', search],
  event: eventId => ['events', 'detail', eventId],
  statistics: eventId => ['events', 'statistics', eventId],
  sessions: eventId => ['events', 'sessions', eventId],
  removalRequests: eventId => ['events', 'removalRequests', eventId],
  photos: eventId => ['photos', eventId],
  photoList: (eventId, filter) => ['photos', eventId, filter],
};
