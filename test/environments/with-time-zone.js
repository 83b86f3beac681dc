const DEFAULT_TIME_ZONE = 'Europe/Berlin';

// Tests receive a copy of process.env, so only the environment can change the zone of Date.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Extends a Jest environment so that each test starts in DEFAULT_TIME_ZONE and can change it. */
module.exports = function withTimeZone(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      setTimeZone(DEFAULT_TIME_ZONE);
      this.global.setTimeZone = setTimeZone;
    }

    handleTestEvent(event) {
      if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
    }
  };
};
