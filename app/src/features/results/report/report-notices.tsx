import type { Report } from '@lab/core/api/results';
import { resultsOf } from '@lab/core/rules/derive-report';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { useNetworkAction } from '../../../ui/use-network-action';
import { Note } from '../note';
import { ProgressBar } from '../progress-bar';
import { isCritical, type Summary } from '../summarise-report';
import { useSendReport } from './use-send-report';

function SentMail({ report, mail }: { report: Report; mail: Report['mails'][number] }): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const send = useSendReport(report.orderId);
  const { press } = useNetworkAction(() => send.isPending || send.mutate(mail.to), true);
  const sentOn = t('send.sentOn', {
    date: format.dateTime(mail.sentAt, report.timezone),
    email: mail.to,
  });
  if (!mail.changedSince) return <Note icon={MailCheck}>{sentOn}</Note>;
  return (
    <>
      <Banner
        icon={MailWarning}
        title={t('send.changedSince')}
        message={sentOn}
        action={{ label: t(send.isPending ? 'send.sending' : 'send.again'), onPress: press }}
      />
      <ErrorBanner error={send.error} />
    </>
  );
}

export function ReportNotices({
  report,
  summary,
}: {
  report: Report;
  summary: Summary;
}): ReactNode {
  const { t } = useTranslation('results');
  const format = useFormat();
  const { ready, total } = summary;
  const progress = ready > 0 ? t('ready', { ready, total }) : t('inProgress');
  return (
    <>
      {/* For a veiled value too: the warning names nothing, and can't wait for a tap. */}
      {resultsOf(report).some(isCritical) && (
        <Banner
          tone="high"
          icon={TriangleAlert}
          title={t('report.critical.title')}
          message={t('report.critical.message')}
        />
      )}
      {!!report.withdrawnAt && (
        <Banner
          icon={Undo2}
          title={t('report.withdrawn.title', {
            date: format.day(report.withdrawnAt, report.timezone),
          })}
          message={t('report.withdrawn.message')}
        />
      )}
      {report.mails.map((mail) => (
        <SentMail key={mail.to} report={report} mail={mail} />
      ))}
      {report.isPartial && (
        <Card>
          <Text variant="secondary" strong>
            {ready < total ? progress : t('moreToCome')}
          </Text>
          {ready < total && <ProgressBar ready={ready} total={total} />}
        </Card>
      )}
    </>
  );
}
