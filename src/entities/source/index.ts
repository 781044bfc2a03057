export * from './model/source';
