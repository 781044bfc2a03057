export { TripEditorPage } from './ui/TripEditorPage';
