import { locale } from '@lab/core/api/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGE_NAMES, useLocale } from '../../i18n/language';
import { OptionsSheet } from '../../ui/select';

const OPTIONS = locale.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionsSheet
      label={t('language')}
      options={OPTIONS}
      value={useLocale()}
      onChange={(language) => void chooseLanguage(language)}
      onClose={onClose}
    />
  );
}
