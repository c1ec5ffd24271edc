import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useLab } from '../../infra/use-lab';
import { Banner } from '../../ui/banner';

/** The line that the lab shows to every patient, if it has set one. */
export function LabNotice(): ReactNode {
  const format = useFormat();
  const lab = useLab();
  const notice = lab && format.pick(lab.notice, lab.noticeEn);
  return !!notice && <Banner tone="neutral" icon={Info} message={notice} />;
}
