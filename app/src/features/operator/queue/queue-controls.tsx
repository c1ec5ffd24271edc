import { ORDER_STATUSES } from '@lab/core/rules/order-status';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useSnapshot } from 'valtio';
import { Column, Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Select } from '../../../ui/select';
import { deskFilters, setFilters } from '../desk-filters';
import { useDeskWidth, useFilterRoom } from '../desk-width';
import { KeyHint } from '../key-hint';
import { enterField, useShortcuts } from '../keyboard';
import { OfficeFilter } from '../office-filter';
import type { Focus } from '../shortcuts';
import { useOpenMatch } from './use-open-match';

const isTyping = (focus: Focus): boolean => focus === 'field' || focus === 'search';

export function QueueControls(): ReactNode {
  const { t } = useTranslation(['operator', 'orders']);
  const { wide } = useDeskWidth();
  const { q, status } = useSnapshot(deskFilters, { sync: true });
  const search = useRef<TextInput>(null);
  const filterRoom = useFilterRoom(!!status);
  const openMatch = useOpenMatch();

  useShortcuts({
    Slash: (focus) => !isTyping(focus) && enterField(search.current),
    // A scanner just types, so its first digit opens the search and lands there.
    Digit(focus) {
      if (!isTyping(focus)) enterField(search.current);
      return false;
    },
  });

  const statuses = ORDER_STATUSES.map((value) => ({ value, label: t(`orders:status.${value}`) }));
  return (
    <Column gap="sm">
      <SearchField
        ref={search}
        label={t('queue.search')}
        value={q}
        trailing={wide && <KeyHint keys={['/']} />}
        blurOnSubmit={false}
        onChangeText={(typed) => setFilters({ q: typed })}
        onSubmitEditing={() => openMatch(deskFilters.q)}
      />
      <Row wrap>
        <View style={filterRoom}>
          <Select
            hideLabel
            compact
            label={t('queue.status')}
            options={[{ value: undefined, label: t('queue.allStatuses') }, ...statuses]}
            value={status}
            active={!!status}
            onChange={(chosen) => setFilters({ status: chosen })}
          />
        </View>
        <OfficeFilter />
      </Row>
    </Column>
  );
}
