import { metersAlong } from '@lab/core/rules/distance';
import { importRoads } from '@lab/server/features/routing/import-roads';
import { useLab } from '../../support/lab';
import { askRoute } from '../../support/osm-file';
import { describeWithOutsideData, outsideFile, outsideRows } from '../../support/outside-data';

describeWithOutsideData("routes in real cities, beside Routino's", () => {
  const lab = useLab();

  test.each(['obninsk', 'almaty-centre', 'moscow-centre', 'yekaterinburg'])(
    'in %s, 98 in 100 match within 2 per cent or 25 m',
    async (city) => {
      await importRoads(lab.db, outsideFile(`geo/osm/${city}.osm.pbf`));
      await lab.deps.cache.refresh();
      const patient = await lab.patient();
      const rows = outsideRows(`geo/routes/${city}.csv`);
      const misses = [];
      for (const row of rows) {
        const from = { lat: row.from_lat, lng: row.from_lng };
        const answer = await askRoute(
          patient,
          from,
          { lat: row.to_lat, lng: row.to_lng },
          row.mode,
        );
        const ours = answer.ok ? metersAlong(answer.body) : Infinity;
        const tolerance = Math.max(25, 0.02 * row.meters);
        if (Math.abs(ours - row.meters) > tolerance) misses.push({ ...row, ours });
      }
      expect(rows.length).toBeGreaterThan(100);
      expect(misses.slice(Math.floor(0.02 * rows.length))).toEqual([]);
    },
  );
});
