export { FitCheckPage } from './ui/FitCheckPage';
