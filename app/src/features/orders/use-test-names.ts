import type { OrderLine } from '@lab/core/api/orders';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

type Named = Pick<OrderLine, 'name' | 'nameEn' | 'sensitive'>;

/** Lists tests in one line. While `veiled`, sensitive ones are only counted. */
export function useTestNames(): (tests: readonly Named[], options: { veiled: boolean }) => string {
  const { t } = useTranslation('orders');
  const format = useFormat();
  return (tests, { veiled }) => {
    const names = tests.filter(({ sensitive }) => !(veiled && sensitive)).map(format.name);
    const hidden = tests.length - names.length;
    if (hidden > 0) names.push(t('hiddenTests', { count: hidden }));
    return names.join('\u00a0· ');
  };
}
