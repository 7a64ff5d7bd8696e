// The Jest environment of the screen tests. It runs outside Jest's sandbox, in which jest-expo replaces fetch, URL and
// other globals, so it loads the Node platform here and passes it in as the global `nodeHost`.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

export default class ScreenTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Jest would compile a static import with the app's Babel configuration.
    const { createNodePlatform } = await import('../../../src/device/createNodePlatform.js');
    const { startServerProcess } = await import('./startServerProcess.js');
    this.global.nodeHost = { createNodePlatform, startServerProcess };
  }
}
