// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/settings/types';

import { en } from './en';
import { separateThousands } from './formatters';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the user's choice, else the first supported language of the device, else English. */
export function resolveLanguage(
  preferredLanguage: Language | null,
  deviceLanguageTags: string[],
): Language {
  const deviceLanguage = deviceLanguageTags
    .map((languageTag) => languageTag.split('-')[0])
    .find((language) => language === 'en' || language === 'fr');
  return preferredLanguage ?? deviceLanguage ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  // `{{count, integer}}` in a text.
  instance.services.formatter?.add('integer', (value) => separateThousands(String(value)));
  return instance;
}

export function getLanguage(instance: i18n): Language {
  return instance.language === 'fr' ? 'fr' : 'en';
}
