const {startStack} = require('./stack');

module.exports = async () => {
  globalThis.stopStack = await startStack();
};
