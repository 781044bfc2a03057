export { useDeleteAccount } from './model/useDeleteAccount';
export { useSignOut } from './model/useSignOut';
export { clearRecords, wipeAccountData } from './model/wipe-account-data';
