import type { Order } from '@lab/core/api/orders';
import { getReportPdf } from '@lab/core/api/results';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../infra/services';
import { dropFilesExcept, saveFile } from '../../../infra/storage/saved-files';
import { Button } from '../../../ui/button';
import { useErrorToast } from '../../../ui/use-error-toast';

export function PdfButton({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useTranslation('results');
  const api = useApi();
  const save = useMutation({
    mutationFn: () => saveFile(id, () => api.download(getReportPdf, { params: { id } })),
    onError: useErrorToast(),
    // No patient's report stays on an operator's device.
    onSettled: () => dropFilesExcept([]),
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
