export * from './model/source';
export * from './ui/source-appearance';
