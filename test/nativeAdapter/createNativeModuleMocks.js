import fs from 'node:fs';
import path from 'node:path';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/camera-link');
const SOURCE_PATHS = {
  android: name =>
    `android/src/main/java/com/shutterbeam/cameralink/${name}Module.kt`,
  ios: name => `ios/${name}Module.swift`,
};
const FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\) \{(.*)/g;
const PARAMETER_PATTERN = /(\w+): (\w+)(\?)?/g;
const TYPE_GUARDS = {
  ByteArray: value => value instanceof Uint8Array,
  Data: value => value instanceof Uint8Array,
  Double: value => typeof value === 'number',
  Int: Number.isInteger,
  String: value => typeof value === 'string',
};

/** A trailing Promise parameter is supplied by Expo, not by the caller. */
const parseParameters = signature =>
  [...signature.split('->')[0].matchAll(PARAMETER_PATTERN)]
    .map(([, name, type, optionalMark]) => ({name, type, optionalMark}))
    .filter(({type}) => type !== 'Promise');

const assertArguments = (functionName, parameters, values) => {
  if (values.length !== parameters.length) {
    throw new TypeError(
      `${functionName} takes ${parameters.length} arguments, not ${values.length}`,
    );
  }
  parameters.forEach(({name, type, optionalMark}, index) => {
    const value = values[index];
    if (!TYPE_GUARDS[type](value) && !(optionalMark && value === null)) {
      throw new TypeError(`${functionName}: ${name} is not of type ${type}`);
    }
  });
};

const createModuleMock = (platform, moduleName) => {
  const source = fs.readFileSync(
    path.join(MODULE_DIRECTORY, SOURCE_PATHS[platform](moduleName)),
    'utf8',
  );
  if (!source.includes(`Name("${moduleName}")`)) {
    throw new Error(`No ${platform} module is named ${moduleName}`);
  }
  const listeners = new Set();
  const mock = {
    emit: body => listeners.forEach(listener => listener(body)),
  };
  const nativeModule = {
    addListener: (eventName, listener) => {
      if (!source.includes(`Events("${eventName}")`)) {
        throw new Error(`${moduleName} has no event ${eventName}`);
      }
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  for (const [, isAsync, name, signature] of source.matchAll(
    FUNCTION_PATTERN,
  )) {
    const parameters = parseParameters(signature);
    mock[name] = jest.fn();
    nativeModule[name] = (...values) => {
      assertArguments(name, parameters, values);
      const namedValues = Object.fromEntries(
        parameters.map((parameter, index) => [parameter.name, values[index]]),
      );
      const result = mock[name](namedValues);
      return isAsync ? Promise.resolve(result) : result;
    };
  }
  return {mock, nativeModule};
};

/**
 * Builds the native modules of `platform` from the declarations in their Kotlin or Swift source.
 * A call with another name, argument count or type throws. `mocks.<module>.<function>` receives
 * the arguments keyed by their native parameter names, and `mocks.<module>.emit` sends an event.
 */
export const createNativeModuleMocks = platform => {
  const mocks = {};
  const requireModule = moduleName => {
    const {mock, nativeModule} = createModuleMock(platform, moduleName);
    mocks[moduleName] = mock;
    return nativeModule;
  };
  return {mocks, requireModule};
};
