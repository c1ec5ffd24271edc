import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { liftVeil, lowerVeils, useIsLifted, type Veil } from './veil';

/** Stands for any number of sensitive results, so that not even their count is told. */
export function VeilRow({ veil, title }: { veil: Veil; title: string }): ReactNode {
  const { t } = useTranslation('results');
  const lifted = useIsLifted(veil);
  return (
    <Row wrap justify="space-between">
      <Column style={styles.words}>
        <Text variant="secondary" color={lifted ? 'muted' : 'text'}>
          {title}
        </Text>
        {!lifted && (
          <Text
            aria-hidden
            variant="secondary"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="clip"
          >
            {'• '.repeat(10)}
          </Text>
        )}
      </Column>
      {lifted ? (
        <Button
          compact
          variant="tinted"
          icon={EyeOff}
          label={t('veil.hide')}
          onPress={lowerVeils}
        />
      ) : (
        <Button compact variant="tinted" label={t('veil.show')} onPress={() => liftVeil(veil)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
