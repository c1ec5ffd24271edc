import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from './infra/services';
import { Root } from './root';

export function start(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services} />);
}
