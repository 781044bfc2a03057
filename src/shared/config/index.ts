export { type AppConfig, parseAppConfig } from './app-config';
export { publicEnvironment } from './environment';
