const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const repositoryDirectory = path.resolve(__dirname, '../..');

const readFirstLine = async stream => {
  for await (const line of readline.createInterface({input: stream})) {
    return line;
  }
  throw new Error('dev.isolated_stack exited before it printed its addresses.');
};

/**
 * Starts the real server on a database and ports of its own, and publishes its
 * addresses in TEST_STACK, which child processes inherit. A stack that
 * TEST_STACK already describes is reused. Resolves to a function that stops it.
 */
const startStack = async () => {
  if (process.env.TEST_STACK) {
    return async () => {};
  }
  const server = spawn(
    process.execPath,
    ['scripts/python.js', '-m', 'dev.isolated_stack'],
    {cwd: repositoryDirectory, stdio: ['pipe', 'pipe', 'inherit']},
  );
  const exit = once(server, 'exit');
  process.env.TEST_STACK = await readFirstLine(server.stdout);
  server.stdout.resume();

  return async () => {
    delete process.env.TEST_STACK;
    server.stdin.end();
    await exit;
  };
};

/** @returns {{apiUrl: string, standInsUrl: string, environment: object}} */
const getStack = () => JSON.parse(process.env.TEST_STACK);

module.exports = {getStack, repositoryDirectory, startStack};
