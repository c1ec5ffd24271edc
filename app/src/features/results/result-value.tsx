import type { Result } from '@lab/core/api/results';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FlagBadge } from './flag-badge';
import { useReadingText } from './use-reading-text';

/** Past this length an answer is a description, which reads badly in bold. */
const SHORT_ANSWER = 60;

/** The flag, then whatever else the lab says of the value. */
export function ResultBadges({ result: { flag, marks } }: { result: Result }): ReactNode {
  const text = useReadingText();
  return (
    <>
      <FlagBadge flag={flag} marks={marks} />
      {marks
        .filter((mark) => mark !== 'abnormal')
        .map((mark) =>
          mark === 'critical' ? (
            <Badge key={mark} label={text.mark(mark)} tone="high" icon={TriangleAlert} />
          ) : (
            <Badge key={mark} label={text.mark(mark)} tone="neutral" />
          ),
        )}
    </>
  );
}

export function ResultValue({ result }: { result: Result }): ReactNode {
  const text = useReadingText();
  const unit = text.unit(result);
  return (
    <Row wrap gap="xs">
      <Text
        variant={result.value === null ? 'body' : 'value'}
        strong={result.display.length <= SHORT_ANSWER}
        style={styles.value}
      >
        {text.value(result)}
        {!!unit && <Text variant="secondary" color="muted">{` ${unit}`}</Text>}
      </Text>
      <ResultBadges result={result} />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1 } });
