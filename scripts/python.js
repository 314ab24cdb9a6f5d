// Runs the server environment's Python in server/ with this script's arguments.
const {spawn} = require('node:child_process');
const {existsSync} = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

const spawnPython = (pythonArguments, options) => {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "The server's packages are missing. Run: micromamba create -y -p ./server/.venv -f server/environment.lock.yml",
    );
    process.exit(1);
  }
  return spawn(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    ...options,
  });
};

if (require.main === module) {
  spawnPython(process.argv.slice(2), {stdio: 'inherit'}).on('exit', code =>
    process.exit(code ?? 1),
  );
}

module.exports = {spawnPython};
