export { SourceEditorPage } from './ui/SourceEditorPage';
