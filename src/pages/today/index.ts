export { TodayPage } from './ui/TodayPage';
