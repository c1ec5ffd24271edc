import type { Locale } from '@lab/core/api/fields';
import { inLanguage } from '@lab/core/rules/language';
import type { Settings } from '../../infra/settings';

export const labName = ({ LAB_NAME, LAB_NAME_EN }: Settings, locale: Locale): string =>
  inLanguage(locale, LAB_NAME, LAB_NAME_EN);
