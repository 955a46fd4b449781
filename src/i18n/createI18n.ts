import {createInstance, type i18n} from 'i18next';
import * as en from './en';
import * as es from './es';

export type Language = 'en' | 'es';

/** US Spanish writes 5,000.00, as English does. */
export const LOCALE_TAGS: Record<Language, string> = {en: 'en', es: 'es-US'};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function resolveLanguage(
  preference: Language | 'system',
  systemLanguageCode: string,
): Language {
  const languageCode = preference === 'system' ? systemLanguageCode : preference;
  return languageCode === 'es' ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: LOCALE_TAGS[language],
    fallbackLng: 'en',
    resources: {en: {translation: en}, es: {translation: es}},
    interpolation: {escapeValue: false},
    initAsync: false,
  });
  return instance;
}
