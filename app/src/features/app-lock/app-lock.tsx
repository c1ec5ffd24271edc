import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { CoverLayer, UnderCover } from '../../ui/layer';
import { makeStyles, space } from '../../ui/theme';
import { useSignOut } from '../sign-in/use-sign-out';
import { useLock } from './use-lock';

/** Hides its screens while locked. They stay mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const signOut = useSignOut();
  const { locked, covered, unlock } = useLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={locked}
        style={[styles.screens, locked && styles.hidden]}
      >
        <UnderCover value={covered}>{children}</UnderCover>
      </View>
      {covered && (
        <CoverLayer label={t('lock.title')} onBack={() => BackHandler.exitApp()}>
          <ScrollView testID="cover" style={styles.cover} contentContainerStyle={styles.centred}>
            {locked && (
              <>
                <EmptyState
                  icon={LockKeyhole}
                  title={t('lock.title')}
                  action={{ label: t('lock.unlock'), onPress: unlock }}
                />
                <Button variant="text" label={t('common:signOut')} onPress={signOut} />
              </>
            )}
          </ScrollView>
        </CoverLayer>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  screens: { flex: 1 },
  hidden: { opacity: 0 },
  cover: { flex: 1, backgroundColor: colors.canvas },
  centred: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
}));
