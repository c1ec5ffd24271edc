import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useOnline } from '../../../infra/connection';
import { EmptyState } from '../../../ui/empty-state';
import { makeStyles } from '../../../ui/theme';
import type { MapSize } from './map-props';

/** Fills the free space and tells a map its size. Offline, it says why there is no map. */
export function MapFrame({ children }: { children: (size: MapSize) => ReactNode }): ReactNode {
  const { t } = useTranslation(['offices', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const [size, setSize] = useState<MapSize>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another one covers has no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-frame" onLayout={measure} style={styles.frame}>
      {online ? (
        size && children(size)
      ) : (
        <ScrollView>
          <EmptyState
            icon={WifiOff}
            title={t('common:errors.offline')}
            message={t('map.offline')}
          />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.sunken },
}));
