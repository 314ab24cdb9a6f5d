/** Stands in for the upload queue: `createFile` keeps committed photos in `photos`. */
export const createPhotoSink = () => {
  const sink = {
    photos: [],
    discardCount: 0,
    largestWriteSize: 0,
    /** While set, the step of that name (`createFile`, `write` or `commit`) rejects with `code`. */
    failure: null,
    listNames: () => sink.photos.map(({fileName}) => fileName),
    createFile: async photo => {
      const failAt = step => {
        if (sink.failure?.step === step) {
          throw Object.assign(new Error(`${step} failed`), sink.failure);
        }
      };
      const chunks = [];
      failAt('createFile');
      return {
        write: bytes => {
          failAt('write');
          sink.largestWriteSize = Math.max(sink.largestWriteSize, bytes.length);
          chunks.push(Buffer.from(bytes));
        },
        commit: async () => {
          failAt('commit');
          sink.photos.push({...photo, bytes: Buffer.concat(chunks)});
        },
        discard: () => {
          sink.discardCount += 1;
        },
      };
    },
  };
  return sink;
};
