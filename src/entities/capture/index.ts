export * from './model/capture';
export * from './model/capture-store';
export * from './ui/AudioPlayback';
