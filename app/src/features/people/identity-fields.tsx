import type { Identity } from '@lab/core/api/account';
import type { Sex } from '@lab/core/api/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode } from '../../infra/api-error';
import { ErrorBanner } from '../../ui/banner';
import { withFieldGroup } from '../../ui/form';

export const IDENTITY_FIELDS = { name: 'name', sex: 'sex', birthDate: 'birthDate' } as const;

/** A form's first values. No sex is preselected: a wrong one would give wrong ranges. */
export const identityDraft = (known?: {
  [Field in keyof Identity]: Identity[Field] | null;
}): Identity => ({
  name: known?.name ?? '',
  sex: known?.sex ?? ('' as Sex),
  birthDate: known?.birthDate ?? '',
});

const isAboutBirthDate = (error: unknown): boolean => errorCode(error) === 'birth_date_in_future';

/** Why the save failed, unless a field already says it. */
export function IdentitySaveError({ error }: { error: unknown }): ReactNode {
  return !isAboutBirthDate(error) && <ErrorBanner error={error} />;
}

export const IdentityFields = withFieldGroup({
  defaultValues: identityDraft(),
  props: {} as { own?: boolean; saveError: unknown },
  render: function Fields({ group, own, saveError }) {
    const { t } = useTranslation(['account', 'common']);
    const [corrected, setCorrected] = useState<unknown>();
    const isInFuture = isAboutBirthDate(saveError) && saveError !== corrected;
    const sexes = (['f', 'm'] as const).map((value) => ({
      value,
      label: t(`common:sex.${value}`),
    }));
    return (
      <>
        <group.AppField name="name">
          {(field) => (
            <field.Text
              label={t('identity.name')}
              hint={t('identity.nameHint')}
              autoCapitalize="words"
              autoCorrect={false}
              autoComplete={own ? 'name' : 'off'}
            />
          )}
        </group.AppField>
        <group.AppField name="sex">
          {(field) => <field.Choice label={t('identity.sex')} options={sexes} />}
        </group.AppField>
        <group.AppField name="birthDate" listeners={{ onChange: () => setCorrected(saveError) }}>
          {(field) => (
            <field.Date
              yearFirst
              startAt={own ? '1990-01-01' : undefined}
              label={t('identity.birthDate')}
              hint={t('identity.birthDateHint')}
              error={isInFuture ? t('errors.birth_date_in_future') : undefined}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
