export { useReminderPermission, useReminders } from './model/useReminders';
