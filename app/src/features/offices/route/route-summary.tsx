import type { TravelMode } from '@lab/core/api/route';
import { metersAlong, type Position } from '@lab/core/rules/distance';
import type { UseQueryResult } from '@tanstack/react-query';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../i18n/use-error-text';
import { useFormat } from '../../../i18n/use-format';
import { errorCode } from '../../../infra/api-error';
import { Banner } from '../../../ui/banner';
import { Skeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { typography } from '../../../ui/theme';

interface Props {
  route: UseQueryResult<Position[]>;
  mode: TravelMode;
}

export function RouteSummary({ route, mode }: Props): ReactNode {
  const { t } = useTranslation(['offices', 'common']);
  const format = useFormat();
  const errorText = useErrorText();
  const { data: line, error } = route;

  if (error && !line) {
    const retry = { label: t('common:tryAgain'), onPress: () => route.refetch() };
    return (
      <Banner
        icon={RouteOff}
        title={t('route.unavailable')}
        message={errorText(error)}
        action={errorCode(error) === 'no_route' ? undefined : retry}
      />
    );
  }
  return (
    <>
      {line ? (
        <Text variant="heading">
          {t(`route.length.${mode}`, { distance: format.distance(metersAlong(line)) })}
        </Text>
      ) : (
        <Skeleton width="45%" height={typography.heading.lineHeight} />
      )}
      <Text variant="label" color="muted">
        {t(line ? 'route.credit' : 'route.finding')}
      </Text>
    </>
  );
}
