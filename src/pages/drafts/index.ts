export { DraftsPage } from './ui/DraftsPage';
