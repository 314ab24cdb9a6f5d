/**
 * Checks the native code of modules/camera-link as far as is possible without the platform SDKs:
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
];
const REQUIRED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'VIBRATE',
  'WAKE_LOCK',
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

const resolveAutolinking = platform =>
  JSON.parse(
    runPackageCommand('expo-modules-autolinking', [
      'resolve',
      '--json',
      `--platform=${platform}`,
    ]),
  ).modules.find(({packageName}) => packageName === 'camera-link');

describe('prebuild', () => {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  const iosDirectory = path.join(projectDirectory, 'ios/Shutterbeam');
  let manifest;

  const hasPermission = name =>
    manifest.manifest['uses-permission'].some(
      ({$: attributes}) =>
        attributes['android:name'] === `android.permission.${name}` &&
        attributes['tools:node'] !== 'remove',
    );

  before(async () => {
    generateNativeProjects(projectDirectory);
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  after(() => fs.rmSync(projectDirectory, {recursive: true}));

  it('declares the Android permissions of the sockets and the service', () => {
    assert.deepEqual(
      REQUIRED_PERMISSIONS.filter(name => !hasPermission(name)),
      [],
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
      hasPermission('ACCESS_LOCAL_NETWORK'),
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
      .readdirSync(path.join(MODULE_DIRECTORY, 'ios'))
      .filter(fileName => fileName.endsWith('.swift'))
      .flatMap(fileName =>
        parse('swift', readText(MODULE_DIRECTORY, 'ios', fileName))
          .root()
          .findAll({rule: {kind: 'ERROR'}})
          .map(node => `${fileName}:${node.range().start.line + 1}`),
      );
    assert.deepEqual(errors, []);
  });
});
