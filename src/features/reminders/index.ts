export { useReminderPermission, useReminders, useReminderTaps } from './model/useReminders';
