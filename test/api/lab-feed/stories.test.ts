import { readdirSync, readFileSync } from 'node:fs';
import { ok } from '../../support/client';
import { resent } from '../../support/hl7';
import { useLab } from '../../support/lab';
import { useLabFeed } from '../../support/lab-feed';
import { describeWithOutsideData, outsideFile, outsideRows } from '../../support/outside-data';
import { reportOf } from '../../support/results';

describeWithOutsideData('the public messages', () => {
  const lab = useLab();
  const feed = useLabFeed(lab);
  let panel;
  beforeAll(async () => {
    const analytes = [{ name: 'Гемоглобин', loinc: '718-7', unit: 'г/л' }, { loinc: '38892-6' }];
    panel = await lab.add.test(lab.city, { code: '57021-8', analytes });
  });
  // The stories share their filler numbers.
  beforeEach(() => lab.db('labFillers').delete());

  /** An order for the first file's patient. Its number replaces that file's placer numbers. */
  async function story(...names) {
    const texts = names.map((name) =>
      readFileSync(outsideFile(`hl7/messages/${name}.hl7`), 'latin1'),
    );
    const pid = /^PID.*/m.exec(texts[0])[0].split('|');
    const birthDate = (pid[7] || '20000101').replace(/(....)(..)(..).*/, '$1-$2-$3');
    const order = await feed.order([panel], { birthDate, sex: pid[8].toLowerCase() });
    const placers = /(?<=^(?:OBR|ORC)\|[^|]*\|)[^|^]+/gm;
    const own = texts[0].match(placers) ?? [];
    const ours = texts.map((text) =>
      text.replace(placers, (at) => (own.includes(at) ? order.number : at)),
    );
    const send = (text) => feed.send(Buffer.from(text, 'latin1'));
    return {
      ...order,
      tell: (part) => send(ours[part - 1]),
      async expectRepeatsToChangeNothing() {
        const before = await reportOf(order.owner, order);
        for (const text of [ours[0], ...ours.map(resent), resent(ours[0])]) await send(text);
        expect(await reportOf(order.owner, order)).toEqual(before);
        expect(await feed.waiting()).toEqual([]);
      },
    };
  }

  test('sed-rate: 10 is corrected to 20', async () => {
    const order = await story('sed-rate-1-final', 'sed-rate-2-corrected');
    await order.tell(1);
    await order.tell(2);
    const reason = 'Specimen re-analyzed per request of ordering provider.';
    expect(await order.results()).toMatchObject([
      {
        display: '20',
        flag: 'high',
        range: { text: '0 to 17' },
        corrections: [{ reason, was: { display: '10' } }],
      },
    ]);
    await order.expectRepeatsToChangeNothing();
  });

  test('cbc: a partial report is completed', async () => {
    const order = await story('cbc-1-partial', 'cbc-2-final');
    await order.tell(1);
    expect(await order.results()).toHaveLength(19);
    expect(await order.read()).toMatchObject({
      status: 'in_progress',
      takenAt: '2015-09-25T11:00:00.000Z',
    });
    await order.tell(2);
    const results = await order.results();
    expect(results).toHaveLength(28);
    expect(results[0]).toMatchObject({ name: 'Гемоглобин', unit: 'g/mL', flag: 'low' });
    expect(results.flatMap(({ marks }) => marks)).toContain('critical');
    expect(results.flatMap(({ corrections }) => corrections)).toEqual([]);
    expect((await order.read()).status).toBe('completed');
    await order.expectRepeatsToChangeNothing();
  });

  test('wrong-patient: every value is withdrawn, by the filler number alone', async () => {
    const order = await story('wrong-patient-1-final', 'wrong-patient-2-withdrawn');
    await order.tell(1);
    expect(await order.results()).toHaveLength(19);
    await order.tell(2);
    expect(await order.results()).toEqual([]);
    await order.expectRepeatsToChangeNothing();
  });

  test('amended: new ranges wait until an operator corrects the birth date', async () => {
    const order = await story('amended-1-final', 'amended-2-new-ranges');
    await order.tell(1);
    await order.tell(2);
    expect((await order.results())[0]).toMatchObject({ display: '12.5', flag: 'low' });
    const [item] = await feed.waiting();
    await feed.release(item).expect(409);
    const correction = { birthDate: item.patient.birthDate, reason: 'Опечатка' };
    await ok(feed.operator.patch(`/orders/${order.id}/patient`, correction));
    await ok(feed.release(item));
    const results = await order.results();
    expect(results).toHaveLength(19);
    expect(results[0]).toMatchObject({
      display: '12.5',
      flag: 'normal',
      range: { text: '10.7 to 12.7' },
    });
    await order.expectRepeatsToChangeNothing();
  });

  test('culture: three isolates, and each drug beside its own microbe', async () => {
    const order = await story('culture-1-preliminary', 'culture-2-susceptibility');
    await order.tell(1);
    expect(await order.results()).toEqual([]);
    await order.tell(2);
    const results = await order.results();
    expect(results).toHaveLength(9);
    expect(results.filter(({ name }) => name.startsWith('Ampicillin'))).toMatchObject([
      { display: '<0.06', marks: ['susceptible'], comment: 'Salmonella I, group O:4' },
      { display: '<16', marks: ['intermediate'], comment: 'Shigella flexneri' },
    ]);
    await order.expectRepeatsToChangeNothing();
  });

  test('a rejected specimen shows its reason and no value', async () => {
    const order = await story('specimen-rejected');
    await order.tell(1);
    expect((await reportOf(order.owner, order)).groups.at(-1)).toMatchObject({
      results: [],
      notPerformed: [{ reason: expect.stringContaining('clotted') }],
    });
  });

  test('each other file shows just its released rows', async () => {
    const listed = outsideRows('hl7/expected.csv');
    for (const file of readdirSync(outsideFile('hl7/messages'))) {
      if (/^\.|-[12]-|undeclared/.test(file)) continue;
      const order = await story(file.replace('.hl7', ''));
      await order.tell(1);
      const unnamed = (await feed.waiting()).find(({ reason }) => reason === 'patient_missing');
      if (unnamed) await ok(feed.release(unnamed));
      const released = listed
        .filter((row) => row.file === file && 'FCU'.includes(row.obx_status))
        .filter((row) => !['ED', 'ZZ'].includes(row.value_type) && row.text !== '12^3')
        .map(({ comparator, value, text }) => comparator + value + text);
      // The batch's second message has another birth date.
      if (file.startsWith('batch')) released.pop();
      expect([file, (await order.shown()).sort()]).toEqual([file, released.sort()]);
    }
    expect(await feed.reasons()).toEqual(['patient_differs', 'unshowable', 'unshowable']);
  });
});
