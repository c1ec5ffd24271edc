import { identity, type Identity } from '@lab/core/api/account';
import { reason } from '@lab/core/api/results-entry';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAppForm } from '../../../ui/form';
import { Text } from '../../../ui/text';
import {
  IDENTITY_FIELDS,
  identityDraft,
  IdentityFields,
  IdentitySaveError,
} from '../../people/identity-fields';
import { useDeskChange } from '../desk-queries';

const identityChange = identity.extend({ reason });

interface Props {
  title: string;
  explanation: string;
  known?: Identity;
  usualReason?: string;
  save: (change: z.infer<typeof identityChange>) => Promise<unknown>;
  onSaved: () => void;
  onClose: () => void;
}

/** A name, a sex and a birth date for an order, with the reason why. */
export function IdentityChangeSheet(props: Props): ReactNode {
  const { t } = useTranslation('operator');
  const save = useDeskChange(props.save);
  const form = useAppForm({
    defaultValues: { ...identityDraft(props.known), reason: props.usualReason ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: identityChange },
    onSubmit: ({ value }) => save.mutate(value, { onSuccess: props.onSaved }),
  });
  return (
    <form.AppForm>
      <form.Sheet
        title={props.title}
        saving={save.isPending}
        failure={<IdentitySaveError error={save.error} />}
        onClose={props.onClose}
      >
        <Text variant="secondary" color="muted">
          {props.explanation}
        </Text>
        <IdentityFields form={form} fields={IDENTITY_FIELDS} saveError={save.error} />
        <form.AppField name="reason">
          {(field) => <field.Text label={t('reason.label')} hint={t('reason.shownIfRejudged')} />}
        </form.AppField>
      </form.Sheet>
    </form.AppForm>
  );
}
