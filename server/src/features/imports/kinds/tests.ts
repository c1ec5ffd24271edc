import type { Database } from '../../../infra/database';
import { listOf } from '../cells/cell';
import { code } from '../cells/codes';
import { wholeNumber } from '../cells/numbers';
import { text, yesOrNo } from '../cells/texts';
import { optional, required, type RowOf } from '../columns';
import { counted } from '../findings';
import type { Kind } from './kind';
import { byCode, countOutcomes, mergeByCode, rowsToSave } from './merge';
import { saveByCode } from './save-by-code';
import { soundsSensitive } from './sensitive-names';

const columns = {
  code: required('code', code),
  name: required('name', text),
  nameEn: optional('name_en', text),
  category: optional('category', text),
  categoryEn: optional('category_en', text),
  synonyms: optional('synonyms', listOf(text), []),
  description: optional('description', text),
  descriptionEn: optional('description_en', text),
  indications: optional('indications', text),
  indicationsEn: optional('indications_en', text),
  preparation: optional('preparation', text),
  preparationEn: optional('preparation_en', text),
  interpretation: optional('interpretation', text),
  interpretationEn: optional('interpretation_en', text),
  specimen: optional('specimen', text),
  specimenEn: optional('specimen_en', text),
  turnaroundDays: optional('turnaround_days', wholeNumber(365), 1),
  popularity: optional('popularity', wholeNumber(2_000_000_000), 0),
  sensitive: optional('sensitive', yesOrNo),
  retired: optional('retired', yesOrNo, false),
};
type Test = RowOf<typeof columns>;

const stored = (db: Database): Promise<Test[]> =>
  db('tests').select<Test[]>(Object.keys(columns)).orderBy('id');

export const tests: Kind<Test> = {
  columns,
  stored,
  async plan(importing) {
    const { trx, findings } = importing;
    const storedTests = byCode(await stored(trx));
    const marked: string[] = [];
    const rows = await mergeByCode(importing, 'tests', storedTests, (row, before) => {
      // Unlike other empty cells, this one must not undo the mark.
      row.sensitive ??= before?.sensitive ?? null;
      if (row.sensitive === null) {
        row.sensitive = soundsSensitive([row.name, row.nameEn, row.category].join('\n'));
        if (row.sensitive) marked.push(`  ${row.code} ${row.name}`);
      }
    });
    findings.stopIfWrong();
    if (marked.length > 0) {
      const title = `Marked ${counted(marked.length, 'new test')} as sensitive by name`;
      findings.notes.push(`${title}; a "sensitive" column overrides this:\n${marked.join('\n')}`);
    }
    return { ...countOutcomes(rows), save: () => saveByCode(trx, 'tests', rowsToSave(rows)) };
  },
};
