class FakePhotoLibrary {
  /** What the user selects in the picker; empty means that they cancel. */
  selection = [];
  isWriteGranted = true;
  savedUris = [];

  pick = async () => this.selection;

  save = async uri => {
    if (this.isWriteGranted) {
      this.savedUris.push(uri);
    }
    return this.isWriteGranted;
  };
}

export const createMediaServices = () => ({
  photoLibrary: new FakePhotoLibrary(),
  imageCache: {clear: jest.fn(async () => {})},
  clipboard: {copy: jest.fn(async () => {})},
  sharing: {share: jest.fn(async () => {})},
  viewCapture: {capture: async () => 'file:///cache/capture.png'},
});
