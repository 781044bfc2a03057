export { PreferencesProvider, usePreferences } from './model/preferences';
