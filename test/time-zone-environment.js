const BaseEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Runs a test file in the zone named by its `@time-zone` pragma. A test's own `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends BaseEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = context.docblockPragmas['time-zone'];
  }

  async setup() {
    await super.setup();
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
