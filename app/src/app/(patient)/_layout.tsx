import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLock } from '../../features/app-lock/app-lock';
import { BackgroundSync } from '../../navigation/background-sync';
import { Sidebar } from '../../navigation/sidebar';
import { Column } from '../../ui/layout';
import { PlainStack } from '../../ui/plain-stack';
import { useRoom } from '../../ui/use-room';

export const unstable_settings = { anchor: '(tabs)' };

export default function PatientLayout(): ReactNode {
  const { wide } = useRoom();
  return (
    <AppLock>
      <View style={styles.frame}>
        {wide && <Sidebar />}
        <Column grow>
          <PlainStack />
        </Column>
      </View>
      <BackgroundSync />
    </AppLock>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
