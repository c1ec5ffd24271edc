import type { OpeningStatus } from '@lab/core/rules/opening-hours';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** "Open until 19:00" or "Closed, opens at 10:00", as its first word and the rest. */
export function useStatusWords(): (status: OpeningStatus) => [string, string] {
  const { t } = useTranslation('offices');
  const format = useFormat();

  function nextChange(status: OpeningStatus): string {
    if (status.open)
      return status.until ? t('status.until', { time: status.until }) : t('status.allDay');
    if (!status.next) return '';
    const { date, time, inDays } = status.next;
    if (inDays === 0) return t('status.opensToday', { time });
    if (inDays === 1) return t('status.opensTomorrow', { time });
    const weekday = inDays < WEEKDAYS.length && WEEKDAYS[new Date(date).getUTCDay()];
    const day = weekday ? t(`status.weekday.${weekday}`) : format.date(date, 'dayMonth');
    return t('status.opensLater', { day, time });
  }

  return (status) => [t(status.open ? 'status.open' : 'status.closed'), nextChange(status)];
}

export function OpeningStatusLine({ status }: { status: OpeningStatus }): ReactNode {
  const [word, rest] = useStatusWords()(status);
  const ink = status.open ? 'normal' : 'muted';
  return (
    <Row gap="xs" style={styles.line}>
      <Icon icon={status.open ? Clock : DoorClosed} color={ink} size={16} />
      <Text variant="secondary" color={ink}>
        <Text variant="secondary" color={ink} strong>
          {word}
        </Text>
        {rest}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
