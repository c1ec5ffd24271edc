import type { Order } from '@lab/core/api/orders';
import { getReportPdf } from '@lab/core/api/results';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../infra/services';
import { shareFile } from '../../../infra/storage/share-file';
import { Button } from '../../../ui/button';
import { useErrorToast } from '../../../ui/use-error-toast';

export function PdfButton({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useTranslation('results');
  const api = useApi();
  const save = useMutation({
    mutationFn: () => api.download(getReportPdf, { params: { id } }).then(shareFile),
    onError: useErrorToast(),
  });
  return (
    <Button
      needsNetwork
      variant="tinted"
      icon={Download}
      label={t('report.savePdf')}
      loading={save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
