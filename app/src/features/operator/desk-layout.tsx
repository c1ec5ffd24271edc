import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRefreshedMe } from '../../infra/use-me';
import { Column } from '../../ui/layout';
import { makeStyles } from '../../ui/theme';
import { useAccountLanguage } from '../profile/use-account-language';
import { useDeskWidth } from './desk-width';
import { OpenDrafts } from './entry/open-drafts';
import { useScanner } from './keyboard';
import { QueuePane } from './queue/queue-pane';
import { useOpenMatch } from './queue/use-open-match';
import { Rail } from './rail';
import { useOpenOrder } from './use-open-order';

export function DeskLayout(): ReactNode {
  useRefreshedMe();
  useAccountLanguage();
  useScanner(useOpenMatch());
  const styles = useStyles();
  const { wide } = useDeskWidth();
  const path = usePathname();
  const section = useOpenOrder().openId ? '/desk' : path.split('/', 3).join('/');
  return (
    <OpenDrafts>
      <View style={styles.desk}>
        {wide && <Rail section={section} covered={path !== section} />}
        {wide && section === '/desk' && <QueuePane />}
        <Column grow>
          <Stack screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }} />
        </Column>
      </View>
    </OpenDrafts>
  );
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
}));
