import { useKeptRecords } from '../records/use-records';

export const useNewReportCount = (): number =>
  useKeptRecords().data?.filter(({ report }) => report?.isNew).length ?? 0;
