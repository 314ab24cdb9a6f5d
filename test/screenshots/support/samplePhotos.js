const fs = require('node:fs');
const path = require('node:path');

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../photos');

const samplePhotos = fs
  .readdirSync(PHOTO_DIRECTORY)
  .filter(fileName => fileName.endsWith('.jpg'))
  .map(fileName => fs.readFileSync(path.join(PHOTO_DIRECTORY, fileName)));

/** Uploads `count` sample photos in turn, and resolves to the graded photos. */
const uploadSamplePhotos = (account, eventId, {count, ...fields}) =>
  Promise.all(
    Array.from({length: count}, (_, index) =>
      account.uploadPhoto(eventId, {
        data: samplePhotos[index % samplePhotos.length],
        takenAt: new Date(Date.now() - index * 60_000).toISOString(),
        ...fields,
      }),
    ),
  );

module.exports = {samplePhotos, uploadSamplePhotos};
