export { useDeleteAccount } from './model/useDeleteAccount';
export { useSignOut } from './model/useSignOut';
export { wipeAccountData } from './model/wipe-account-data';
