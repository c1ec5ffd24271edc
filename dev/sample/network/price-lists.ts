import type { Country } from '@lab/core/api/fields';
import { findNearest } from 'geolib';
import type { SampleTest } from '../catalogue/sample-test';
import { cities, type SampleCity } from './cities';
import { placeInEnglish } from './place-in-english';
import type { Row } from './row';

/** The cities with a price list, and what one Moscow rouble's worth costs there in local money. */
const PRICE_LEVELS: Record<string, number> = {
  moscow: 1,
  'saint-petersburg': 0.95,
  'nizhny-novgorod': 0.8,
  kazan: 0.82,
  samara: 0.78,
  voronezh: 0.76,
  volgograd: 0.74,
  'rostov-on-don': 0.8,
  krasnodar: 0.84,
  ufa: 0.77,
  yekaterinburg: 0.86,
  omsk: 0.75,
  novosibirsk: 0.83,
  krasnoyarsk: 0.85,
  khabarovsk: 0.98,
  almaty: 5.2,
  astana: 5,
  minsk: 0.031,
  yerevan: 5.5,
  bishkek: 0.9,
};

const SMALLEST_STEP: Record<Country, number> = { RU: 5, KZ: 20, BY: 0.05, AM: 100, KG: 10 };

const withOwnList = cities.filter(({ code }) => code in PRICE_LEVELS);

function localPrice(roubles: number, { code, country }: SampleCity): string {
  const step = SMALLEST_STEP[country];
  return (Math.round((roubles * (PRICE_LEVELS[code] ?? 1)) / step) * step).toFixed(2);
}

/** Each city takes the nearest price list of its country. */
export const cityRows = (): Row[] =>
  cities.map((city) => {
    const ofCountry = withOwnList.filter(({ country }) => country === city.country);
    const listed = findNearest<SampleCity>(city, ofCountry);
    return {
      ...city,
      region_en: city.region === city.name ? city.name_en : placeInEnglish(city.region),
      prices_from: listed === city ? undefined : listed.code,
      collection_fee: localPrice(220, listed),
      home_visit_fee: localPrice(590, listed),
    };
  });

export const priceRows = (tests: SampleTest[]): Row[] =>
  withOwnList.flatMap((city) =>
    tests.map(({ code, roubles }) => ({
      test: code,
      city: city.code,
      amount: localPrice(roubles, city),
      valid_from: '2020-01-01',
    })),
  );
