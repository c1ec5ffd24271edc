import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useFormat } from '../../i18n/use-format';
import { useMe } from '../../infra/use-me';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { PickerField } from '../../ui/picker-field';
import { OfficePicker } from '../offices/office-picker';
import { useOffice } from '../offices/use-offices';
import { deskFilters, setFilters } from './desk-filters';
import { useFilterRoom } from './desk-width';

/** Draws nothing for an operator of one office. */
export function OfficeFilter(): ReactNode {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const { officeId } = useSnapshot(deskFilters);
  const office = useOffice(officeId);
  const [open, setOpen] = useState(false);
  const filterRoom = useFilterRoom(!!officeId);
  if (useMe().officeId) return null;
  return (
    <Row gap="xs" style={filterRoom}>
      <Column grow>
        <PickerField
          hideLabel
          compact
          label={t('queue.office')}
          text={office ? format.address(office) : t('queue.allOffices')}
          active={!!officeId}
          onPress={() => setOpen(true)}
        />
      </Column>
      {!!officeId && (
        <IconButton
          icon={X}
          color="muted"
          label={t('queue.allOffices')}
          onPress={() => setFilters({ officeId: undefined })}
        />
      )}
      {open && (
        <OfficePicker
          selectedId={officeId}
          onChoose={({ id }) => setFilters({ officeId: id })}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
