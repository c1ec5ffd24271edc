import type { Locale } from '@lab/core/api/fields';
import { getReportFhir, getReportPdf, type Report } from '@lab/core/api/results';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../../infra/services';
import { dropFilesExcept, hasFile, saveFile } from '../../../infra/storage/saved-files';
import { useMe } from '../../../infra/use-me';
import { useErrorToast } from '../../../ui/use-error-toast';
import { useKeptRecords } from '../../records/use-records';

const ENDPOINTS = { pdf: getReportPdf, fhir: getReportFhir };
type Kind = keyof typeof ENDPOINTS;

const keyOf = ({ orderId, version }: Report, locale: Locale, kind: Kind): string =>
  `${orderId}-${version}-${locale}-${kind}`;

interface ReportFile {
  save: () => void;
  saving: boolean;
  /** False once this version is on the device. */
  needsNetwork: boolean;
}

export function useReportFile(report: Report, kind: Kind): ReportFile {
  const api = useApi();
  const onError = useErrorToast();
  const key = keyOf(report, useMe().locale, kind);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      saveFile(key, () => api.download(ENDPOINTS[kind], { params: { id: report.orderId } })),
    onError,
  });
  return {
    save: () => void (isPending || mutate()),
    saving: isPending,
    needsNetwork: !hasFile(key),
  };
}

/** Deletes the files of replaced versions, so that a withdrawn value leaves the device. */
export function useStaleFilesDropped(): void {
  const records = useKeptRecords();
  const { locale } = useMe();
  useEffect(() => {
    if (!records) return;
    void dropFilesExcept(
      records.flatMap(({ report }) =>
        report ? [keyOf(report, locale, 'pdf'), keyOf(report, locale, 'fhir')] : [],
      ),
    );
  }, [records, locale]);
}
