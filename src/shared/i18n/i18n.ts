import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from './language';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function collectResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, namespace]) => [name, namespace[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: collectResources('en'), 'zh-TW': collectResources('zh-TW') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Messages are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
