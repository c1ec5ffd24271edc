import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Back, in the header or on Android, leaves this step and not its order. A scan still closes both. */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!onBack || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onBack();
      }),
    [navigation, onBack],
  );
}
