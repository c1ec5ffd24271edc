import { country } from '@lab/core/api/fields';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { ApiError } from '../../http/api-error';

/** The number in E.164. One typed without its country's code must fit only one of the five. */
export function normalisePhone(typed: string): string {
  const readings = country.options
    .map((defaultCountry) => parsePhoneNumberFromString(typed, { defaultCountry, extract: false }))
    .filter((reading) => reading?.isValid());
  if (readings.length === 0) {
    throw new ApiError(400, 'invalid_phone', 'Enter a phone number such as +7 916 123-45-67');
  }
  const served = readings.filter((reading) => country.safeParse(reading?.country).success);
  if (served.length === 0) {
    throw new ApiError(
      400,
      'unsupported_country',
      'Codes go only to Russia, Kazakhstan, Belarus, Armenia and Kyrgyzstan',
    );
  }
  const mobiles = served.filter((reading) => reading?.getType()?.endsWith('MOBILE'));
  const [number, another] = new Set(mobiles.map((reading) => reading?.number));
  if (!number) throw new ApiError(400, 'invalid_phone', 'Enter a mobile number');
  if (another) throw new ApiError(400, 'invalid_phone', "Start with + and the country's code");
  return number;
}
