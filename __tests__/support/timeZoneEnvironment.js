const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. Jest copies `process.env`, so a test cannot set `TZ` itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_start' || event.name === 'run_finish') process.env.TZ = 'UTC';
  }
};
