import type { Database } from '../../../infra/database';
import { quoted } from '../cells/cell';
import { code } from '../cells/codes';
import { degrees, money, wholeNumber, wrongCurrency } from '../cells/numbers';
import { country, text, timeZone } from '../cells/texts';
import { optional, required, type RowOf } from '../columns';
import type { Findings } from '../findings';
import type { Importing, Kind } from './kind';
import { byCode, countOutcomes, mergeByCode, rowsToSave, type Merged } from './merge';
import { saveByCode } from './save-by-code';

const columns = {
  code: required('code', code),
  name: required('name', text),
  nameEn: optional('name_en', text),
  region: optional('region', text),
  regionEn: optional('region_en', text),
  country: required('country', country),
  lat: required('lat', degrees(90)),
  lng: required('lng', degrees(180)),
  timezone: required('timezone', timeZone),
  population: optional('population', wholeNumber(2_000_000_000)),
  // Stays a code, since the same file may add the city that it names.
  pricesFrom: optional('prices_from', code),
  collectionFee: optional('collection_fee', money),
  homeVisitFee: optional('home_visit_fee', money),
};
type City = RowOf<typeof columns>;
type Fee = 'collectionFee' | 'homeVisitFee';

async function stored(db: Database): Promise<City[]> {
  const records = await db('cities')
    .select<(Omit<City, Fee> & Record<Fee, string | null>)[]>(
      Object.keys(columns).map((field) =>
        field === 'pricesFrom' ? 'source.code as pricesFrom' : `cities.${field}`,
      ),
    )
    .leftJoin('cities as source', 'source.id', 'cities.pricesFrom')
    .orderBy('cities.id');
  const fee = (amount: string | null) => (amount === null ? null : { amount });
  return records.map((city) => ({
    ...city,
    collectionFee: fee(city.collectionFee),
    homeVisitFee: fee(city.homeVisitFee),
  }));
}

function wrongPriceList(city: City, all: ReadonlyMap<string, City>): string | undefined {
  if (!city.pricesFrom) return undefined;
  const source = all.get(city.pricesFrom);
  const takes = `${quoted(city.code)} takes prices from ${quoted(city.pricesFrom)}`;
  if (!source) return `${takes}, but there is no such city`;
  if (source.country !== city.country) return `${takes}, which has another currency`;
  if (!source.pricesFrom) return undefined;
  return `${takes}, which takes them from ${quoted(source.pricesFrom)}; name a city with its own list`;
}

/** A row can also break the link of a stored city that the file leaves out. */
function checkPriceLists(
  rows: Merged<City>[],
  before: Map<string, City>,
  findings: Findings,
): void {
  const inFile = new Map(rows.map((merged) => [merged.row.code, merged]));
  const all = new Map([...before, ...byCode(rows.map(({ row }) => row))]);
  for (const city of all.values()) {
    const cause = wrongPriceList(city, all);
    const place = inFile.get(city.code) ?? inFile.get(city.pricesFrom ?? '');
    if (cause && place) findings.wrong(place, 'prices_from', cause);
  }
}

async function checkCurrencies(
  { trx, findings }: Importing<City>,
  rows: Merged<City>[],
): Promise<void> {
  for (const merged of rows) {
    const { row, before } = merged;
    for (const field of ['collectionFee', 'homeVisitFee'] satisfies Fee[]) {
      const cause = row[field] && wrongCurrency(row[field], row.country);
      if (cause) findings.wrong(merged, columns[field].header, cause);
    }
    if (!before || before.country === row.country) continue;
    const cityId = trx('cities').select('id').where({ code: row.code });
    if (await trx('prices').where('cityId', cityId).first()) {
      findings.wrong(merged, 'country', `the city has prices in the currency of ${before.country}`);
    }
  }
}

async function save({ trx }: Importing<City>, rows: City[]): Promise<void> {
  const records = rows.map((city) => ({
    ...city,
    pricesFrom: null,
    collectionFee: city.collectionFee?.amount ?? null,
    homeVisitFee: city.homeVisitFee?.amount ?? null,
  }));
  await saveByCode(trx, 'cities', records);
  await trx.raw(
    `update cities set prices_from = source.id
     from unnest(?::text[], ?::text[]) as link (city, source)
     join cities source on source.code = link.source
     where cities.code = link.city`,
    [rows.map((city) => city.code), rows.map((city) => city.pricesFrom ?? '')],
  );
}

export const cities: Kind<City> = {
  columns,
  stored,
  async plan(importing) {
    const before = byCode(await stored(importing.trx));
    const rows = await mergeByCode(importing, 'cities', before, (city) => {
      if (city.pricesFrom === city.code) city.pricesFrom = null;
    });
    checkPriceLists(rows, before, importing.findings);
    await checkCurrencies(importing, rows);
    return { ...countOutcomes(rows), save: () => save(importing, rowsToSave(rows)) };
  },
};
