import type { Report } from '@lab/core/api/results';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../infra/connection';
import { useMe } from '../../../infra/use-me';
import { ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useRoom } from '../../../ui/use-room';
import { useReportFile } from './report-files';
import { SendSheet } from './send-sheet';
import { useSendReport } from './use-send-report';

interface DoctorProps {
  email: string;
  disabled: boolean;
  onChange: () => void;
}

function DoctorLine({ email, disabled, onChange }: DoctorProps): ReactNode {
  const { t } = useTranslation('results');
  const { tight } = useRoom();
  const change = { disabled, onPress: onChange };
  return (
    <Row gap="xs" style={styles.doctor}>
      {/* At twice the size, an address would push the results off a small screen. */}
      <Text
        variant="secondary"
        color="muted"
        grow
        maxFontSizeMultiplier={1.3}
        style={styles.address}
      >
        {tight ? email : t('send.to', { email })}
      </Text>
      {tight ? (
        <IconButton icon={Pencil} label={t('send.changeLabel')} {...change} />
      ) : (
        <Button
          compact
          variant="text"
          label={t('send.change')}
          aria-label={t('send.changeLabel')}
          {...change}
        />
      )}
    </Row>
  );
}

export function ReportActions({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('results');
  const { tight } = useRoom();
  const online = useOnline();
  const { doctorEmail } = useMe();
  const pdf = useReportFile(report, 'pdf');
  const send = useSendReport(report.orderId);
  const [asking, setAsking] = useState(false);

  function askForAddress(): void {
    send.reset();
    setAsking(true);
  }

  return (
    <>
      {!online && (
        <Text variant="label" color="muted" align="center">
          {t('send.offline')}
        </Text>
      )}
      {online && !!doctorEmail && (
        <DoctorLine email={doctorEmail} disabled={send.isPending} onChange={askForAddress} />
      )}
      <ErrorBanner error={send.error} />
      <Row wrap>
        <Button
          grow
          compact
          variant="tinted"
          icon={tight ? undefined : Download}
          label={t('report.savePdf')}
          loading={pdf.saving}
          needsNetwork={pdf.needsNetwork}
          onPress={pdf.save}
        />
        <Button
          grow
          compact
          needsNetwork
          icon={tight ? undefined : Send}
          label={t('send.action')}
          loading={send.isPending}
          onPress={() => (doctorEmail ? send.mutate(doctorEmail) : askForAddress())}
        />
      </Row>
      {asking && <SendSheet orderId={report.orderId} onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target reaches into the bar's own padding.
  doctor: { marginTop: -space.md, marginBottom: -space.sm, marginRight: -space.md },
  address: { paddingVertical: space.sm },
});
