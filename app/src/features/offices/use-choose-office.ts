import type { Office } from '@lab/core/api/offices';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useMe, useUpdateMe } from '../../infra/use-me';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import { useErrorToast } from '../../ui/use-error-toast';
import { useCities } from '../cities/use-cities';

/** Makes an office the user's own. The order form starts in their city, so that moves with it. */
export function useChooseOffice(): { choose: (office: Office) => Promise<void>; saving: boolean } {
  const { t } = useTranslation('offices');
  const format = useFormat();
  const me = useMe();
  const cities = useCities().data;
  const update = useUpdateMe();
  const onError = useErrorToast();

  function agreesToMove(cityId: string): Promise<boolean> {
    const city = cities?.find(({ id }) => id === cityId);
    return confirm({
      title: city ? t('mine.moveTitle', { city: format.name(city) }) : t('mine.move'),
      message: t('mine.moveMessage'),
      action: t('mine.move'),
    });
  }

  async function choose({ id, cityId }: Office): Promise<void> {
    if (cityId !== me.cityId && !(await agreesToMove(cityId))) return;
    update.mutate(
      { chosenOfficeId: id, cityId },
      { onSuccess: () => toast(t('mine.chosen')), onError },
    );
  }

  return { choose, saving: update.isPending };
}
