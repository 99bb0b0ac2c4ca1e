const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own fetch within reach, since Expo replaces it with one that needs a phone. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, Request, Response, Headers, AbortController, AbortSignal };
  }
};
