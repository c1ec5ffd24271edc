import { emailReport, getReport } from '@lab/core/api/results';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../infra/api-error';
import { useApi } from '../../../infra/services';
import { useConfirmIfShown } from '../../../ui/confirm';
import { toast } from '../../../ui/toast';
import { useRefreshRecords } from '../../records/use-records';

/** A refusal keeps its reason. Any other failure is just a mail that was not sent. */
function asMailFailure(error: unknown): never {
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  throw isRefusal ? error : new ApiError(0, 'mail_failed');
}

/** Mails the report to an address. Gives false if the patient, when asked, decided not to. */
export function useSendReport(orderId: string): UseMutationResult<boolean, Error, string> {
  const { t } = useTranslation('results');
  const api = useApi();
  const confirm = useConfirmIfShown();
  const refresh = useRefreshRecords();

  async function send(email: string): Promise<boolean> {
    const params = { id: orderId };
    // The server mails its own copy, which may hold a sensitive value that ours doesn't yet.
    const { sensitive } = await api.call(getReport, { params });
    const question = {
      title: t('send.sensitive.title'),
      message: t('send.sensitive.message', { email }),
      action: t('send.submit'),
    };
    if (sensitive && !(await confirm(question))) return false;
    await api.call(emailReport, { params, body: { email } });
    toast(t('send.sent'));
    void refresh();
    return true;
  }

  return useMutation({ mutationFn: (email) => send(email).catch(asMailFailure) });
}
