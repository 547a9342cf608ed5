import { type Language, LANGUAGES } from '@kochi/domain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import * as strings from './strings';

type Catalogue = {
  [Area in keyof typeof strings]: Record<keyof (typeof strings)[Area], string>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** The phone's preferred language among ours. A phone restarts the app when that changes. */
export const language: Language = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

const areas: Record<string, Record<string, Record<Language, string>>> = strings;
const translation = mapValues(areas, area => mapValues(area, pair => pair[language]));

void i18next.use(initReactI18next).init({
  lng: language,
  resources: { [language]: { translation } },
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}
