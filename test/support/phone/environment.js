import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { require as requireTypeScript } from 'tsx/cjs/api';

const NOT_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

/** A phone preset replaces the globals that a server needs, so the lab runs outside its sandbox. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
  }

  async setup() {
    await super.setup();
    for (const name of NOT_IN_HERMES) delete this.global.Intl[name];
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
