import { importFile } from '@lab/server/features/imports/import-file';
import { ok } from '../../support/client';
import { useLab } from '../../support/lab';
import { describeWithOutsideData, outsideFile, outsideRows } from '../../support/outside-data';

describeWithOutsideData('search over the official test names', () => {
  const lab = useLab();

  test('finds 95 of 100 patient-style queries in the first five, and 85 first', async () => {
    await importFile(lab.db, 'tests', outsideFile('catalogue/nomenclature.csv'));
    await lab.add.changed();
    const places = [];
    for (const row of outsideRows('catalogue/search-queries.csv')) {
      const { items } = await ok(lab.guest.get('/tests', { q: row.query, limit: 5 }));
      const place = items.findIndex(({ name }) => new RegExp(row.expect, 'i').test(name));
      if (row.kind === 'short_token') expect([row.query, place]).toEqual([row.query, 0]);
      places.push(place);
    }
    expect(places.filter((place) => place >= 0).length).toBeGreaterThanOrEqual(95);
    expect(places.filter((place) => place === 0).length).toBeGreaterThanOrEqual(85);
  });
});
