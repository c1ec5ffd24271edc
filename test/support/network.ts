let serial = 0;

const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '07:30', close: '19:00' }));

/** Adds catalogue rows to a running server's database. Each takes any of its table's columns. */
export function networkBuilder({ db, cache }) {
  const insert = async (table, row) => (await db(table).insert(row).returning('*'))[0];
  async function announced(row) {
    await db('importVersions').where({ subject: 'network' }).increment('version');
    await cache.refresh();
    return row;
  }

  return {
    /** Tells the server of rows that a test changed by hand. */
    changed: () => announced(),

    city: async (columns) =>
      announced(
        await insert('cities', {
          code: `city-${++serial}`,
          name: 'Москва',
          country: 'RU',
          lat: 55.75,
          lng: 37.62,
          timezone: 'Europe/Moscow',
          ...columns,
        }),
      ),

    office: async (city, { hours = ALL_WEEK, doctors = [], homeSlots = [], ...columns } = {}) =>
      announced(
        await insert('offices', {
          code: `office-${++serial}`,
          cityId: city.id,
          name: 'Офис на Садовой',
          address: 'ул. Садовая, 12',
          lat: city.lat,
          lng: city.lng,
          phone: '+7 000 000-00-01',
          homeService: true,
          hours: JSON.stringify(hours),
          doctors: JSON.stringify(doctors),
          homeSlots: JSON.stringify(homeSlots),
          ...columns,
        }),
      ),

    /**
     * A test sold in `city` (`price: null` for none). Each of `analytes` is either columns with
     * `ranges`, or an analyte of an earlier test, to share it.
     */
    async test(city, { price = '500.00', analytes = [{}], ...columns } = {}) {
      const code = `T${++serial}`;
      const test = await insert('tests', { code, name: `Анализ ${code}`, ...columns });
      if (price !== null) {
        const validFrom = '2000-01-01';
        await insert('prices', { cityId: city.id, testId: test.id, amount: price, validFrom });
      }
      test.analytes = [];
      for (const [position, { ranges = [], ...given }] of analytes.entries()) {
        const defaults = { code: `A${++serial}`, name: test.name, unit: 'ммоль/л' };
        const analyte = given.id ? given : await insert('analytes', { ...defaults, ...given });
        await insert('testAnalytes', { testId: test.id, analyteId: analyte.id, position });
        for (const range of ranges) {
          const everyone = { sex: 'any', ageMinYears: 0, ageMaxYears: 120 };
          await insert('referenceRanges', { analyteId: analyte.id, ...everyone, ...range });
        }
        test.analytes.push(analyte);
      }
      return announced(test);
    },

    async promotion(tests, columns) {
      const promotion = await insert('promotions', {
        code: `P${++serial}`,
        title: 'Акция',
        startsAt: '2000-01-01',
        endsAt: '2099-12-31',
        ...columns,
      });
      for (const { id } of tests) {
        await insert('promotionTests', { promotionId: promotion.id, testId: id });
      }
      return announced(promotion);
    },
  };
}
