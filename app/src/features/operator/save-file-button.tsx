import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import type { Api } from '../../infra/api';
import { useApi } from '../../infra/services';
import type { DownloadedFile } from '../../infra/storage/downloaded-file';
import { shareFile } from '../../infra/storage/share-file';
import { Button } from '../../ui/button';
import { useErrorToast } from '../../ui/use-error-toast';

interface Props {
  label: string;
  compact?: boolean;
  download: (api: Api) => Promise<DownloadedFile>;
}

/** Downloads anew each time: an operator's device keeps no file, and each look is audited. */
export function SaveFileButton({ download, ...button }: Props): ReactNode {
  const api = useApi();
  const save = useMutation({
    mutationFn: () => download(api).then(shareFile),
    onError: useErrorToast(),
  });
  return (
    <Button
      {...button}
      needsNetwork
      variant="tinted"
      icon={Download}
      loading={save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
