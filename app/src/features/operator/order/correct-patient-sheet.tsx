import type { Identity } from '@lab/core/api/account';
import { correctPatient } from '@lab/core/api/results-entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../infra/services';
import { IdentityChangeSheet } from './identity-change-sheet';

interface Props {
  orderId: string;
  /** What the fields start with. */
  patient: Identity;
  /** Called after a save, in place of `onClose`. */
  onSaved?: () => void;
  onClose: () => void;
}

export function CorrectPatientSheet({ orderId, patient, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const api = useApi();
  return (
    <IdentityChangeSheet
      title={t('patient.typo')}
      explanation={t('patient.typoHint')}
      known={patient}
      save={(body) => api.call(correctPatient, { params: { id: orderId }, body })}
      onSaved={onSaved ?? onClose}
      onClose={onClose}
    />
  );
}
