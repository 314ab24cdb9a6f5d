const {execFile} = require('node:child_process');
const {promisify} = require('node:util');

const {createJpeg} = require('./api');

/** curl's exit code for a refused login. */
const LOGIN_DENIED = 67;

/** Uploads with curl. A refusal rejects with curl's exit code as `code`. */
const uploadByFtp = async (
  {host, port, username, password},
  {fileName = 'DSC_0001.JPG', data} = {},
) => {
  const body = data ?? (await createJpeg());
  const upload = promisify(execFile)('curl', [
    ...['--silent', '--show-error', '--noproxy', '*', '--max-time', '60'],
    ...['--user', `${username}:${password}`, '--upload-file', '-'],
    `ftp://${host}:${port}/${fileName}`,
  ]);
  upload.child.stdin.end(body);
  await upload;
};

module.exports = {LOGIN_DENIED, uploadByFtp};
