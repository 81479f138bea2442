const NativeEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

/** Keeps Node's fetch API reachable, because jest-expo replaces the globals with stubs. */
module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = { fetch, Headers, Request, Response, AbortController };
  }
};
