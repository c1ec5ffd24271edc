import type { optionalEmail } from '@lab/core/api/account';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { withFieldGroup } from '../../ui/form';
import { EMAIL_INPUT } from '../../ui/text-field';

const defaultValues: { email: z.input<typeof optionalEmail> } = { email: '' };

export const OwnEmailField = withFieldGroup({
  defaultValues,
  render: function Field({ group }) {
    const { t } = useTranslation('account');
    return (
      <group.AppField name="email">
        {(field) => (
          <field.Text
            {...EMAIL_INPUT}
            label={t('profile.email')}
            hint={t('profile.optional')}
            autoComplete="email"
          />
        )}
      </group.AppField>
    );
  },
});
