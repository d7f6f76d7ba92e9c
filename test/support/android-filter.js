const { readFileSync } = require('node:fs');

/** A Jest `--filter` that keeps the test files that mention Android. */
module.exports = function filterAndroidTests(testPaths) {
  const androidPaths = testPaths.filter((testPath) =>
    /android/i.test(readFileSync(testPath, 'utf8')),
  );
  return { filtered: androidPaths.map((testPath) => ({ test: testPath })) };
};
