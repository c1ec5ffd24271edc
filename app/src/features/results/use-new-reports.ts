import { useKeptRecords } from '../records/use-records';

export const useNewReportCount = (): number =>
  useKeptRecords()?.filter(({ report }) => report?.isNew).length ?? 0;
