import '@expo/metro-runtime';
// These set themselves up, which can't wait for their first use.
import './i18n/language';
import './infra/push';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from './infra/services';
import { Root } from './root';

export function start(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services} />);
}
