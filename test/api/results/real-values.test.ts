import { groupBy } from '@lab/core/group-by';
import { addDays } from '@lab/core/rules/calendar';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { describeWithOutsideData, outsideRows } from '../../support/outside-data';
import { currentResults, orderInProgress, publishValues } from '../../support/results';

const alikeIn = (rows, field) => groupBy(rows, (row) => row[field]).values();

describeWithOutsideData('8,824 measured values, published with the sample ranges', () => {
  const lab = useLab({ content: 'sample' });

  test('get the flags that the published intervals give', async () => {
    const today = '2027-03-01';
    lab.clock.set(`${today}T09:00Z`);
    const operator = await lab.operator();
    const analytes = await lab
      .db('analytes')
      .join('testAnalytes', 'analyteId', 'analytes.id')
      .orderBy('testId');
    const analyteOf = (row) =>
      analytes.find(({ nameEn, unit }) => nameEn === row.analyte && unit === row.unit);

    const flags = { low: 0, normal: 0, high: 0, none: 0 };
    async function publishVisit(patient, rows) {
      const [{ sex, age }] = rows;
      await ok(
        patient.patch('/me', { sex, birthDate: addDays(today, -Math.round(age * 365.25 + 100)) }),
      );
      const tests = [...new Set(rows.map((row) => analyteOf(row).testId))].map((id) => ({ id }));
      const order = await orderInProgress(lab, { patient, operator, tests });
      await ok(
        publishValues(
          operator,
          order,
          rows.map((row) => [analyteOf(row), row.value]),
        ),
      );
      for (const { flag } of await currentResults(patient, order)) flags[flag]++;
    }

    const subjects = alikeIn(outsideRows('catalogue/real-values.csv'), 'subject');
    async function takeSubjects() {
      for (const rows of subjects) {
        const patient = await lab.patient();
        for (const visit of alikeIn(rows, 'day')) await publishVisit(patient, visit);
      }
    }
    await Promise.all([takeSubjects(), takeSubjects(), takeSubjects()]);

    expect(flags).toEqual({ low: 889, normal: 5089, high: 2649, none: 197 });
  }, 400_000);
});
