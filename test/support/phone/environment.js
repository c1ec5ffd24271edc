import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { require as requireTypeScript } from 'tsx/cjs/api';

/** A phone preset replaces the globals that a server needs, so the lab runs outside its sandbox. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.node = {
      network: { fetch, Headers, Request, Response, AbortController, AbortSignal },
      useLab(options, testGlobals) {
        Object.assign(globalThis, testGlobals);
        return (PhoneEnvironment.lab ??= requireTypeScript('../lab.ts', import.meta.url)).useLab(
          options,
        );
      },
    };
  }
}
