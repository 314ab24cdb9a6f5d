import {postFile} from '../api/postFile';

/** Multipart values are strings, and an absent value is omitted. */
const encodeFields = fields =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );

/**
 * @param {object} client The user's client from `createApiClient`.
 * @param {import('./types').UploadFile} uploadFile
 * @returns {import('./types').QueueApi}
 */
export const createQueueApi = (client, uploadFile) => ({
  uploadPhoto: async ({eventId, fields, ...request}) => {
    const photo = await postFile(client, uploadFile, {
      ...request,
      route: `/events/${eventId}/photos`,
      fields: encodeFields(fields),
    });
    if (!photo?.id) {
      throw new Error('The successful response is not a photo');
    }
    return photo;
  },
  putSession: ({id, ...session}) => client.put(`/sessions/${id}`, session),
  getPhoto: photoId => client.get(`/photos/${photoId}`),
  getChanges: (eventId, since) =>
    client.get(`/events/${eventId}/photos`, {params: {since}}),
  setHidden: (photoId, isHidden) =>
    client.put(`/photos/${photoId}`, {isHidden}),
  getBalance: async () => (await client.get('/credits')).balance,
  hasToken: () => Boolean(client.getHeaders().Authorization),
  checkHealth: () =>
    client.get('/health/live').then(
      () => true,
      () => false,
    ),
});
