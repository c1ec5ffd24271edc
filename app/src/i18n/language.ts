// Hermes has no Intl.PluralRules, which i18next needs for Russian.
import 'intl-pluralrules';
import type { Locale } from '@lab/core/api/fields';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { stores } from '../infra/storage/stores';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export const LANGUAGE_NAMES: Record<Locale, string> = { ru: 'Русский', en: 'English' };

const STORE_KEY = 'language';
const deviceLanguage = (): Locale => (getLocales()[0]?.languageCode === 'ru' ? 'ru' : 'en');

i18next.on('languageChanged', (language) => {
  if (Platform.OS === 'web') document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

export async function restoreLanguage(): Promise<void> {
  await i18next.changeLanguage((await stores.public.read<Locale>(STORE_KEY)) ?? deviceLanguage());
}

export async function chooseLanguage(language: Locale): Promise<void> {
  await Promise.all([i18next.changeLanguage(language), stores.public.write(STORE_KEY, language)]);
}

function onLanguageChange(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

// Not `useTranslation`, which copies the whole i18next instance for each component that mounts.
export const useLocale = (): Locale =>
  useSyncExternalStore(onLanguageChange, () => i18next.language as Locale);
