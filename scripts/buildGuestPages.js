const path = require('node:path');

const esbuild = require('esbuild');

const rootDirectory = path.resolve(__dirname, '..');
const pagesDirectory = path.join(
  rootDirectory,
  'server/shutterbeam/guests/web/pages',
);

/**
 * Bundles each script and style sheet in guests/web/pages, with the npm
 * libraries, icons and font that it imports, into `outputDirectory`.
 */
const buildGuestPages = outputDirectory =>
  esbuild.buildSync({
    absWorkingDir: pagesDirectory,
    entryPoints: ['./*.js', './*.css', './*.png'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'esm',
    // The first versions that have <dialog>, inert, :has() and the svh unit.
    target: ['chrome108', 'firefox121', 'safari15.5'],
    // The package's export map does not list its SVG files.
    alias: {icons: path.join(rootDirectory, 'node_modules/ionicons/dist/svg')},
    loader: {'.png': 'copy', '.svg': 'dataurl', '.woff2': 'file'},
    // base.html preloads the font by name.
    assetNames: '[name]',
  });

module.exports = {buildGuestPages};
