export { CapturePage } from './ui/CapturePage';
