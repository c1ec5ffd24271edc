import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import { ApiError, errorCode } from '../../infra/api-error';
import { useOnline } from '../../infra/connection';
import { Banner, ErrorBanner } from '../../ui/banner';

type FieldName = 'phone' | 'code' | 'birthDate';

const FIELD_AT_FAULT: Record<string, FieldName> = {
  invalid_phone: 'phone',
  unsupported_country: 'phone',
  code_incorrect: 'code',
  birth_date_incorrect: 'birthDate',
};

const fieldAtFault = (error: unknown): FieldName | undefined =>
  FIELD_AT_FAULT[errorCode(error) ?? ''];

/** The server's refusal, if it is about this field. */
export function useFieldRefusal(field: FieldName, error: unknown): string | undefined {
  const errorText = useErrorText();
  return fieldAtFault(error) === field ? errorText(error) : undefined;
}

/** How long the number is locked for. The fifth miss says so too. */
export function lockSeconds(error: unknown): number {
  const locks = error instanceof ApiError && (error.code === 'locked' || error.status === 401);
  return locks ? Number(error.details.retryAfterSeconds ?? 0) : 0;
}

/** What stands in the way of signing in, where no field is at fault. */
export function Obstacle({ error, lockedFor }: { error: unknown; lockedFor: number }): ReactNode {
  const { t } = useTranslation('account');
  const status = error instanceof ApiError ? error.status : undefined;
  if (!useOnline() || status === 0 || (status && status >= 500)) {
    return (
      <Banner
        icon={WifiOff}
        title={t('signIn.unavailable')}
        message={t('signIn.unavailableHint')}
      />
    );
  }
  if (lockedFor > 0) {
    return (
      <Banner
        icon={Timer}
        title={t('signIn.locked')}
        message={t('signIn.lockedFor', { seconds: lockedFor })}
      />
    );
  }
  const saidElsewhere = status === 401 || fieldAtFault(error) || lockSeconds(error) > 0;
  return !saidElsewhere && <ErrorBanner error={error} />;
}
