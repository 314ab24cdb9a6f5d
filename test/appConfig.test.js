import {execFileSync} from 'node:child_process';
import path from 'node:path';

const PRINT_ADDRESS = "require('./app.config')().extra.apiBaseUrl";

// Another process, because Babel rewrites EXPO_PUBLIC_ variables in this one.
const getReleaseAddress = url =>
  execFileSync(process.execPath, ['--print', PRINT_ADDRESS], {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
    env: {NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url},
    stdio: 'pipe',
  }).trimEnd();

it.each([undefined, 'http://api.example.com'])(
  'refuses a release with the API address %s',
  url => {
    expect(() => getReleaseAddress(url)).toThrow('requires an https:// URL');
  },
);

it('ignores spaces and a trailing slash around the API address', () => {
  expect(getReleaseAddress(' https://api.example.com/ ')).toBe(
    'https://api.example.com',
  );
});
