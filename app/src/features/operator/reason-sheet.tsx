import { reason } from '@lab/core/api/results-entry';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '../../ui/banner';
import { useAppForm } from '../../ui/form';
import { useDeskChange } from './desk-queries';

const withReason = z.object({ reason });

interface Props {
  title: string;
  action: string;
  shownToPatient?: boolean;
  send: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before a change that needs nothing else. */
export function ReasonSheet({ shownToPatient, send, ...sheet }: Props): ReactNode {
  const { t } = useTranslation('operator');
  const change = useDeskChange(send, { onSuccess: sheet.onClose });
  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: withReason },
    onSubmit: ({ value }) => change.mutate(value),
  });

  return (
    <form.AppForm>
      <form.Sheet
        {...sheet}
        saving={change.isPending}
        failure={<ErrorBanner error={change.error} />}
      >
        <form.AppField name="reason">
          {(field) => (
            <field.Text
              autoFocus
              multiline={shownToPatient}
              label={t('reason.label')}
              hint={t(shownToPatient ? 'reason.shown' : 'reason.hidden')}
            />
          )}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
