export { DayPage } from './ui/DayPage';
