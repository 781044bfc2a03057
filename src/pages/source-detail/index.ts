export { SourceDetailPage } from './ui/SourceDetailPage';
