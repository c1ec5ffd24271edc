import { ApiError } from '../../http/api-error';

export interface Fault {
  key: string;
  name: string;
  problem: string;
}

const MAX_LISTED = 10;

/** A refusal that names each value at fault. */
export function refuseResults(status: number, code: string, faults: Fault[]): ApiError {
  const lines = faults.slice(0, MAX_LISTED).map(({ name, problem }) => `${name}: ${problem}`);
  return new ApiError(status, code, lines.join('; '), { keys: faults.map(({ key }) => key) });
}
