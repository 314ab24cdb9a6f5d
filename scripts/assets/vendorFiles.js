// Files that the guest pages load from server/assets/vendor. Each key is an
// output path, and each value is a path in node_modules.

/** Entry points that esbuild bundles into one minified ES module or stylesheet. */
const bundledFiles = {
  'justified-layout.js': 'justified-layout/lib/index.js',
  'photoswipe-lightbox.js': 'photoswipe/dist/photoswipe-lightbox.esm.js',
  'photoswipe.css': 'photoswipe/dist/photoswipe.css',
  'photoswipe.js': 'photoswipe/dist/photoswipe.esm.js',
  'reconnecting-websocket.js': 'partysocket/dist/ws.js',
};

/** Files and directories that are copied unchanged. */
const copiedFiles = {
  icons: 'ionicons/dist/svg',
  'inter-latin-ext.woff2':
    '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2',
  'inter-latin.woff2':
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
};

module.exports = {bundledFiles, copiedFiles};
