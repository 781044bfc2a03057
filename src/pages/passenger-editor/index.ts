export { PassengerEditorPage } from './ui/PassengerEditorPage';
