const { transformSync } = require('esbuild');

/** For the suites without React Native. Unlike babel-jest, it does not hoist `jest.mock`. */
module.exports = {
  process: (source, filePath) =>
    transformSync(source, {
      sourcefile: filePath,
      sourcemap: 'both',
      loader: 'default',
      format: 'cjs',
      platform: 'node',
    }),
};
