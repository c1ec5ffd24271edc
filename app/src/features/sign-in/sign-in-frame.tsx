import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLanguage, LANGUAGE_NAMES, useLocale } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { useLab } from '../../infra/use-lab';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/theme';
import { useRoom } from '../../ui/use-room';
import { LabNotice } from '../profile/lab-notice';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInFrame({ title, message, children }: Props): ReactNode {
  const lab = useLab();
  const format = useFormat();
  const { tight, wide } = useRoom();
  const other = useLocale() === 'ru' ? 'en' : 'ru';
  const labName = lab && (
    <Text variant="secondary" strong>
      {format.name(lab)}
    </Text>
  );
  return (
    <Screen>
      <Column gap="lg" style={styles.column}>
        <Row gap="md" justify="space-between">
          <Logo />
          {!tight && <Column grow>{labName}</Column>}
          <Button
            compact
            variant="text"
            icon={Languages}
            label={LANGUAGE_NAMES[other]}
            onPress={() => chooseLanguage(other)}
            style={styles.language}
          />
        </Row>
        {tight && labName}
        {wide && <View style={styles.lead} />}
        <Column gap="sm" style={!tight && styles.words}>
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
  lead: { flexGrow: 0.5 },
  language: { marginHorizontal: -space.md },
  words: { paddingTop: space.xl },
});
