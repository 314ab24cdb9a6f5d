/**
 * Writes PNGs of the browser preview to screenshots/<size>-<language>/.
 *
 *   npm run screenshots -- [area...] [--size phone] [--language en]
 *
 * An area is a file in test/screenshots/ that exports an async function of the
 * helpers in createHelpers. Without arguments every area runs in every size and
 * language. A scenario that fails leaves <area>-failure.png and is listed at the
 * end; the others still run. PREVIEW_URL reuses a running preview.
 */
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');

const {launchBrowser} = require('../test/support/browser');
const {
  navigatePreview,
  openPreview,
  startPreview,
} = require('../test/support/preview');
const {repositoryDirectory, startStack} = require('../test/support/stack');

const SCENARIO_DIRECTORY = path.join(repositoryDirectory, 'test/screenshots');
const SIZES = {
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
  landscape: {width: 1180, height: 820},
};
const LOCALES = {en: 'en-GB', th: 'th-TH', ja: 'ja-JP'};
const TRANSITION_MS = 500;

const listAreas = () =>
  fs
    .readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.basename(fileName, '.js'));

/** Returns a `t('namespace:key', values)` for finding controls by their text. */
const createTranslator = language => {
  const directory = path.join(repositoryDirectory, 'locales', language);
  const resources = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      require(path.join(directory, fileName)),
    ]);
  const i18n = require('i18next').createInstance({
    lng: language,
    resources: {[language]: Object.fromEntries(resources)},
    defaultNS: 'common',
    interpolation: {escapeValue: false},
  });
  i18n.init();
  return i18n.getFixedT(language);
};

const getScreenshotPath = ({area, size, language}, name) =>
  path.join(
    repositoryDirectory,
    `screenshots/${size}-${language}/${area}-${name}.png`,
  );

const createHelpers = ({browser, previewUrl, area, size, language}) => {
  const createContext = async options => {
    const context = await browser.newContext({
      viewport: SIZES[size],
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: LOCALES[language],
      ...options,
    });
    context.on('weberror', error => console.error(area, error.error()));
    return context;
  };

  return {
    size,
    language,
    t: createTranslator(language),
    /** Creates a browser context of this size and language, for web pages. */
    createContext,
    /** Opens the app on a new phone and resolves to its Playwright page. */
    openApp: async ({account} = {}) =>
      openPreview(await createContext(), previewUrl, {account}),
    navigate: navigatePreview,
    capture: async (page, name) => {
      await page.waitForTimeout(TRANSITION_MS);
      const filePath = getScreenshotPath({area, size, language}, name);
      await page.screenshot({path: filePath});
      console.log(path.relative(repositoryDirectory, filePath));
    },
  };
};

/** Resolves to whether the scenario ran to its end. */
const runScenario = async options => {
  const helpers = createHelpers(options);
  const {browser, area, size, language} = options;
  fs.rmSync(getScreenshotPath(options, 'failure'), {force: true});
  try {
    await require(path.join(SCENARIO_DIRECTORY, area))(helpers);
    return true;
  } catch (error) {
    console.error(`Scenario ${area} failed at ${size}-${language}:`, error);
    const lastPage = browser.contexts().at(-1)?.pages().at(-1);
    if (lastPage) {
      // A crashed page cannot be captured, which must not end the run.
      await helpers.capture(lastPage, 'failure').catch(console.error);
    }
    return false;
  } finally {
    await Promise.all(browser.contexts().map(context => context.close()));
  }
};

const main = async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      size: {
        type: 'string',
        multiple: true,
        default: ['small', 'phone', 'tablet'],
      },
      language: {type: 'string', multiple: true, default: ['en', 'th']},
    },
  });
  const areas = positionals.length > 0 ? positionals : listAreas();
  const failures = [];
  const cleanups = [];
  try {
    cleanups.push(await startStack());
    const preview = await startPreview();
    cleanups.push(preview.stop);
    const browser = await launchBrowser();
    cleanups.push(() => browser.close());

    for (const area of areas) {
      for (const size of values.size) {
        for (const language of values.language) {
          const isComplete = await runScenario({
            browser,
            previewUrl: preview.url,
            area,
            size,
            language,
          });
          if (!isComplete) {
            failures.push(`${area} --size ${size} --language ${language}`);
          }
        }
      }
    }
  } finally {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }

  if (failures.length > 0) {
    console.error(['Failed scenarios:', ...failures].join('\n  '));
    process.exitCode = 1;
  }
};

main();
