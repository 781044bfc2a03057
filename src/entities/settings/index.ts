export * from './model/settings';
