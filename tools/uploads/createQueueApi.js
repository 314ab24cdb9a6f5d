const parseBody = text => {
  try {
    return JSON.parse(text);
  } catch {
    // A gateway's error page is not JSON.
    return text;
  }
};

/** Multipart values are strings, and an absent value is omitted. */
const encodeFields = fields =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => [name, String(value)]),
  );

/**
 * @param {object} client The user's client from `createApiClient`. File uploads bypass its
 *   transport but share its token, its 401 handling and its errors.
 * @param {import('./types').UploadFile} uploadFile
 * @returns {import('./types').QueueApi}
 */
export const createQueueApi = (client, uploadFile) => ({
  uploadPhoto: async ({eventId, fields, ...request}) => {
    const headers = client.getHeaders();
    const response = await uploadFile({
      ...request,
      url: client.getUrl(`/events/${eventId}/photos`),
      headers,
      fields: encodeFields(fields),
    });
    const body = parseBody(response.body);
    const photo = client.handleResponse({...response, body}, headers);
    if (!photo?.id) {
      throw new Error(
        `The response with status ${response.status} is not a photo`,
      );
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
  checkHealth: () =>
    client.get('/health/live').then(
      () => true,
      () => false,
    ),
});
