// What an ORU^R01 says, as plain data: a part that waits for an operator is stored in this shape.
import type { Sex } from '@lab/core/api/fields';
import type { Bounds } from '@lab/core/rules/flag';
import type { Value } from '@lab/core/rules/value';

export interface Coded {
  /** The first of `codes`, or the name if there is none. */
  code: string;
  name: string;
  codes: { code: string; system: string }[];
}

/** An OBX. */
export interface Row extends Coded {
  /** Among the message's rows, from 1. */
  position: number;
  type: string;
  subId: string;
  value: Value | null;
  /** False for an attachment, and any other shape that a report has no place for. */
  showable: boolean;
  /** Tells one attached file from another. The file itself stays in the stored message. */
  fileDigest?: string;
  unit: string;
  range: (Bounds & { text: string }) | null;
  flags: string[];
  status: string;
  /** Of a text that came as several OBX: the status of each. */
  lineStatuses?: string[];
  observedAt: string;
  analysedMs: number | null;
  method: string;
  notes: string[];
}

/** A row for what an OBR says with no OBX. */
export const blankRow = ({ code, name, codes }: Coded, status: string): Row => ({
  ...{ code, name, codes, status, position: 0, type: '', subId: '', value: null, showable: true },
  ...{ unit: '', range: null, flags: [], observedAt: '', analysedMs: null, method: '', notes: [] },
});

/** An OBR with its ORC. Times in text are as sent. */
export interface Request extends Coded {
  /** OBR-2, then ORC-2. */
  placers: string[];
  filler: string;
  status: string;
  sampledAt: string;
  /** The codes and names in OBR-15 and in each SPM-4. */
  specimenText: string;
  reportedAt: string;
  reportedMs: number | null;
  /** The lab added this test because of another's result. */
  reflex: boolean;
  parent: { filler: string; code: string; subId: string; text: string };
  notes: string[];
  rows: Row[];
}

export interface LabPatient {
  name: string;
  sex: Sex | null;
  birthDate: string | null;
}

/** Requests for one patient. */
export interface Part {
  /** MSH-3 and MSH-4: filler numbers are unique only within one sender. */
  sender: string;
  patient: LabPatient;
  requests: Request[];
}
