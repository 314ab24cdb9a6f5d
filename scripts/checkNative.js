/**
 * Checks the native code in modules/ as far as is possible without the platform SDKs:
 * the projects that prebuild generates, autolinking, ktlint and the Swift syntax. It compiles
 * nothing. `ktlint` must be on PATH.
 */
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {after, before, describe, it} = require('node:test');

const swift = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const {AndroidConfig} = require('expo/config-plugins');

const moduleConfig = require('../modules/camera-link/expo-module.config.json');
const usageDescriptions = require('../modules/camera-link/usageDescriptions.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/camera-link');
const LINKED_ENTRIES = [
  'app.config.js',
  'assets',
  'constants',
  'locales',
  'modules',
  'node_modules',
  'plugins',
];
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BILLING',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const USB_ATTACHED_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

const readText = (...segments) =>
  fs.readFileSync(path.join(...segments), 'utf8');

const runPackageCommand = (name, commandArguments, cwd = ROOT_DIRECTORY) =>
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    commandArguments,
    {cwd, encoding: 'utf8', env: {...process.env, CI: '1', EXPO_OFFLINE: '1'}},
  );

/** Prebuild rewrites package.json, so that file is a copy and the others are links. */
const generateNativeProjects = projectDirectory => {
  fs.copyFileSync(
    path.join(ROOT_DIRECTORY, 'package.json'),
    path.join(projectDirectory, 'package.json'),
  );
  for (const entry of LINKED_ENTRIES) {
    fs.symlinkSync(
      path.join(ROOT_DIRECTORY, entry),
      path.join(projectDirectory, entry),
    );
  }
  runPackageCommand('expo', ['prebuild', '--no-install'], projectDirectory);
};

const resolveAutolinking = (platform, name = 'camera-link') =>
  JSON.parse(
    runPackageCommand('expo-modules-autolinking', [
      'resolve',
      '--json',
      `--platform=${platform}`,
    ]),
  ).modules.find(({packageName}) => packageName === name);

describe('prebuild', () => {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  const iosDirectory = path.join(projectDirectory, 'ios/Shutterbeam');
  let manifest;

  const listPermissions = () =>
    manifest.manifest['uses-permission']
      .filter(({$: attributes}) => attributes['tools:node'] !== 'remove')
      .map(({$: attributes}) => attributes['android:name'].split('.').pop());

  before(async () => {
    generateNativeProjects(projectDirectory);
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  after(() => fs.rmSync(projectDirectory, {recursive: true}));

  it('declares exactly the expected Android permissions', () => {
    assert.deepEqual(listPermissions().sort(), EXPECTED_PERMISSIONS);
  });

  it('allows no cleartext traffic in an Android release', () => {
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
  });

  it('raises the size limit of AsyncStorage', () => {
    assert.match(
      readText(projectDirectory, 'android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });

  it('requests no push entitlement', () => {
    assert.doesNotMatch(
      readText(iosDirectory, 'Shutterbeam.entitlements'),
      /aps-environment/,
    );
  });

  it('adopts the scene lifecycle', () => {
    assert.match(
      readText(iosDirectory, 'Info.plist'),
      /UIApplicationSceneManifest/,
    );
  });

  it('declares ACCESS_LOCAL_NETWORK only when the target API level needs it', () => {
    const [, targetApiLevel] =
      readText(projectDirectory, 'android/gradle.properties').match(
        /^android\.targetSdkVersion=(\d+)/m,
      ) ??
      readText(
        ROOT_DIRECTORY,
        'node_modules/react-native/gradle/libs.versions.toml',
      ).match(/^targetSdk = "(\d+)"/m);
    assert.equal(
      listPermissions().includes('ACCESS_LOCAL_NETWORK'),
      Number(targetApiLevel) >= LOCAL_NETWORK_PERMISSION_API_LEVEL,
    );
  });

  it('registers the main activity for attached USB cameras', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    const isUsbElement = ({$: attributes}) =>
      attributes['android:name'] === USB_ATTACHED_ACTION;
    const resource =
      activity['meta-data'].find(isUsbElement).$['android:resource'];
    assert.ok(
      activity['intent-filter'].some(({action}) => action.some(isUsbElement)),
    );
    assert.match(
      readText(
        MODULE_DIRECTORY,
        `android/src/main/res/${resource.slice(1)}.xml`,
      ),
      /<usb-device /,
    );
  });

  it('writes the iOS usage descriptions', () => {
    const plist = readText(iosDirectory, 'Info.plist');
    for (const [key, text] of Object.entries(usageDescriptions.en)) {
      assert.match(plist, new RegExp(`<key>${key}</key>\\s*<string>${text}<`));
    }
  });

  it('translates the iOS usage descriptions', () => {
    for (const [language, descriptions] of Object.entries(usageDescriptions)) {
      const strings = readText(
        iosDirectory,
        `Supporting/${language}.lproj/InfoPlist.strings`,
      );
      for (const [key, text] of Object.entries(descriptions)) {
        assert.ok(
          strings.includes(`${key} = "${text}";`),
          `${language} ${key}`,
        );
      }
    }
  });

  it('declares the Bonjour service that the permission probe uses', () => {
    const [, serviceType] = readText(
      MODULE_DIRECTORY,
      'ios/LocalNetworkProbe.swift',
    ).match(/serviceType = "(.+)"/);
    assert.ok(
      readText(iosDirectory, 'Info.plist').includes(
        `<string>${serviceType}</string>`,
      ),
    );
  });
});

describe('autolinking', () => {
  it('links every Kotlin module', () => {
    const [project] = resolveAutolinking('android').projects;
    assert.deepEqual(
      project.modules.map(({classifier}) => classifier),
      moduleConfig.android.modules,
    );
  });

  it('links every Swift module', () => {
    const {modules, pods} = resolveAutolinking('apple');
    assert.equal(pods[0].podName, 'CameraLink');
    assert.deepEqual(
      modules.map(module => module.class),
      moduleConfig.apple.modules,
    );
  });

  it('links the backup exclusion', () => {
    const {appDelegateSubscribers} = resolveAutolinking(
      'apple',
      'backup-exclusion',
    );
    assert.deepEqual(appDelegateSubscribers, ['BackupExclusionSubscriber']);
  });
});

describe('sources', () => {
  it('has Kotlin that passes ktlint', () => {
    execFileSync('ktlint', ['--relative', 'src/**/*.kt'], {
      cwd: path.join(MODULE_DIRECTORY, 'android'),
      stdio: ['ignore', 'inherit', 'pipe'],
    });
  });

  it('has Swift that parses', () => {
    registerDynamicLanguage({swift});
    const errors = fs
      .readdirSync(path.join(ROOT_DIRECTORY, 'modules'), {recursive: true})
      .filter(fileName => fileName.endsWith('.swift'))
      .flatMap(fileName =>
        parse('swift', readText(ROOT_DIRECTORY, 'modules', fileName))
          .root()
          .findAll({rule: {kind: 'ERROR'}})
          .map(node => `${fileName}:${node.range().start.line + 1}`),
      );
    assert.deepEqual(errors, []);
  });
});
