export { SourcePicker } from './ui/SourcePicker';
