import type { WaitingItem } from '@lab/core/api/lab-feed';
import { waysOut } from '@lab/core/rules/waiting-result';
import { useRouter } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { CorrectPatientSheet } from '../operator/order/correct-patient-sheet';
import { AssignSheet } from './assign-sheet';
import { DismissSheet } from './dismiss-sheet';
import { ReplaceSheet } from './replace-sheet';
import { useRelease } from './use-release';
import { onlyWithdraws, patientDiffers, stateOf } from './waiting-state';

type SheetName = 'correct' | 'assign' | 'replace' | 'dismiss';

export function WaitingActions({ item }: { item: WaitingItem }): ReactNode {
  const { t } = useTranslation('labFeed');
  const router = useRouter();
  const release = useRelease(item);
  const [sheet, setSheet] = useState<SheetName>();
  const close = (): void => setSheet(undefined);
  const { order } = item;
  const state = stateOf(item);
  const offer = onlyWithdraws(item) ? 'withdraw' : state === 'older' ? 'older' : 'open';
  const ways = waysOut(item.reason);

  async function publish(): Promise<void> {
    const question = {
      title: t('release.title'),
      message: t('release.message', { name: order?.patient.name, number: order?.number }),
      action: t('release.action'),
    };
    if (await confirm(question)) release.mutate({});
  }
  const opener = (
    name: SheetName,
    variant: ComponentProps<typeof Button>['variant'],
    label: string = t(`${name}.open`),
  ): ReactNode => (
    <Button
      grow
      compact
      needsNetwork
      variant={variant}
      label={label}
      onPress={() => setSheet(name)}
    />
  );

  return (
    <>
      <ErrorBanner error={release.error} />
      <Row wrap>
        {ways.includes('release') &&
          (patientDiffers(item) ? (
            opener('correct', 'tinted')
          ) : (
            <Button
              grow
              compact
              needsNetwork
              label={t('release.open')}
              loading={release.isPending}
              onPress={publish}
            />
          ))}
        {ways.includes('replace') &&
          state !== 'superseded' &&
          opener('replace', offer === 'open' ? 'tinted' : 'outline', t(`replace.${offer}`))}
        {ways.includes('assign') && opener('assign', ways.length > 1 ? 'outline' : 'tinted')}
        {order && !ways.includes('assign') && (
          <Button
            grow
            compact
            variant="outline"
            label={t('openOrder')}
            onPress={() => router.navigate(`/desk/order/${order.id}`)}
          />
        )}
        {opener('dismiss', 'outline')}
      </Row>
      {sheet === 'correct' && order && (
        <CorrectPatientSheet orderId={order.id} patient={order.patient} onClose={close} />
      )}
      {sheet === 'assign' && <AssignSheet item={item} onClose={close} />}
      {sheet === 'replace' && <ReplaceSheet item={item} onClose={close} />}
      {sheet === 'dismiss' && <DismissSheet item={item} onClose={close} />}
    </>
  );
}
