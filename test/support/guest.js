const {createClient} = require('./api');

/** A guest without cookies who opens the link of `event`. */
const createGuest = event => {
  const client = createClient();
  const eventPath = `/e/${event.shareSlug}`;

  return {
    listPhotoIds: async () => {
      const {items} = await client.get(`${eventPath}/photos`);
      return items.map(photo => photo.id);
    },
    /** Resolves to the HTTP status of a GET below the event's link. */
    getStatus: path =>
      client.get(`${eventPath}${path}`).then(
        () => 200,
        error => error.status,
      ),
    download: photo =>
      client.get(`${eventPath}/photos/${photo.id}/download`, {
        responseType: 'arraybuffer',
      }),
    requestRemoval: (photo, reason) =>
      client.post(`${eventPath}/photos/${photo.id}/removal-request`, {reason}),
  };
};

module.exports = {createGuest};
