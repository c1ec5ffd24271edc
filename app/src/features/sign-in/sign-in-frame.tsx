import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chooseLanguage, LANGUAGE_NAMES, useLocale } from '../../i18n/language';
import { useLab } from '../../infra/use-lab';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { LabNotice } from '../profile/lab-notice';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInFrame({ title, message, children }: Props): ReactNode {
  const lab = useLab();
  const other = useLocale() === 'ru' ? 'en' : 'ru';
  return (
    <Screen>
      <Column gap="lg" style={styles.column}>
        <Row gap="md">
          <Logo />
          <Text variant="secondary" strong grow numberOfLines={3}>
            {lab?.name}
          </Text>
          <Button
            compact
            variant="text"
            icon={Languages}
            label={LANGUAGE_NAMES[other]}
            onPress={() => chooseLanguage(other)}
            style={styles.language}
          />
        </Row>
        <Column gap="sm" style={styles.words}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </Column>
        {children}
        <Column grow />
        <LabNotice />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    paddingTop: space.lg,
  },
  language: { marginHorizontal: -space.md },
  words: { paddingTop: space.xl },
});
