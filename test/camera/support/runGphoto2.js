import {execFile} from 'node:child_process';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const TIMEOUT_MS = 60_000;

/** Runs gphoto2 against a loopback port, with `directory` as its home and working directory. */
export const runGphoto2 = async (directory, port, commandArguments) => {
  await mkdir(path.join(directory, '.gphoto'), {recursive: true});
  await writeFile(
    path.join(directory, '.gphoto/settings'),
    'ptp2=capturetarget=card\n',
  );
  await promisify(execFile)(
    'gphoto2',
    [
      ...['--camera', 'PTP/IP Camera'],
      ...['--port', `ptpip:127.0.0.1:${port}:${port}`],
      ...commandArguments,
    ],
    {
      cwd: directory,
      env: {...process.env, HOME: directory, LC_ALL: 'C'},
      timeout: TIMEOUT_MS,
    },
  );
};
