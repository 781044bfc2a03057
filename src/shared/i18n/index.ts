export { getFormatters, useFormatters } from './formatters';
export { i18n, setLanguage, useLanguage } from './i18n';
export { type Language, LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from './language';
export { useTranslation } from 'react-i18next';
