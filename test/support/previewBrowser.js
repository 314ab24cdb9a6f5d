const {launchBrowser} = require('./browser');
const {startPreview} = require('./preview');

/**
 * Registers hooks that start the browser preview and Chromium for one test
 * file. The returned object has `preview` and `browser` while its tests run.
 */
const setUpPreviewBrowser = () => {
  const resources = {};

  beforeAll(async () => {
    resources.preview = await startPreview();
    resources.browser = await launchBrowser();
  });
  afterAll(async () => {
    await resources.browser?.close();
    await resources.preview?.stop();
  });

  return resources;
};

module.exports = {setUpPreviewBrowser};
