const { TestEnvironment } = require('jest-environment-node');

/**
 * Starts each test in UTC and provides the global `setTimeZone(ianaName)`. A test's own
 * `process.env` is a copy, so only code outside the sandbox can change Node's time zone.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone('UTC');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone('UTC');
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};

function setTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}
