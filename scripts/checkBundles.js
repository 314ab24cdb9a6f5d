// Exports the iOS and Android release bundles, and fails if one contains dev/ or test/ files.
const {execFileSync} = require('node:child_process');
const {mkdtempSync, readdirSync, readFileSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\//;

const listSources = (outputDirectory, platform) => {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter(file => file.endsWith('.map'))
    .flatMap(
      file => JSON.parse(readFileSync(path.join(directory, file))).sources,
    );
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shutterbeam-export-'));
try {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...['export', '--source-maps', '--output-dir', outputDirectory],
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com'},
    },
  );
  for (const platform of PLATFORMS) {
    const sources = listSources(outputDirectory, platform);
    if (!sources.includes('/App.js')) {
      throw new Error(`The ${platform} source map does not list /App.js`);
    }
    const leaks = sources.filter(source => DEVELOPMENT_SOURCE.test(source));
    if (leaks.length > 0) {
      throw new Error(`The ${platform} bundle contains ${leaks.join(', ')}`);
    }
    console.log(
      `${platform}: ${sources.length} modules, none from dev/ or test/`,
    );
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
