export * from './model/passenger';
