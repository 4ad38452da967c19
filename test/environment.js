const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes what a test cannot reach from inside its sandbox. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    // A test sees a copy of process.env, so it cannot change the time zone itself.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/London');
  }
};
