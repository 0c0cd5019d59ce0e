const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { createTransformer } = require('babel-jest');

const toolchainText = ['../../babel.config.js', '../../package.json']
  .map((path) => readFileSync(require.resolve(path), 'utf8'))
  .join('\n');

/**
 * babel-jest with a cheaper cache key. Its own loads the Babel config for each of some 2,000
 * modules, and changes with the Jest config, so the acceptance config would start cold.
 */
module.exports = {
  canInstrument: true,
  process: createTransformer().process,
  getCacheKey: (sourceText, sourcePath, { instrument }) =>
    createHash('sha1')
      .update([toolchainText, sourcePath, sourceText, instrument].join('\0'))
      .digest('hex'),
};
