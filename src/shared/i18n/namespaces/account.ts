import { defineNamespace } from '../define-namespace';

export const account = defineNamespace({
  en: {
    signOut: {
      title: 'Sign out?',
      message: 'Everything is synced. Reminders stop until you sign in again.',
      unsyncedMessage_one:
        '{{count}} change isn’t synced yet. It stays only on this phone until you sign in here again as {{email}}.',
      unsyncedMessage_other:
        '{{count}} changes aren’t synced yet. They stay only on this phone until you sign in here again as {{email}}.',
      confirm: 'Sign out',
      confirmUnsynced: 'Sign out anyway',
      failed: 'Couldn’t sign out. Please try again.',
    },
    deletion: {
      title: 'Delete your account?',
      message:
        'This deletes {{email}} with all its trips, customers, earnings and captures, from the server and from your phones. It can’t be undone.',
      confirm: 'Delete everything',
      offline: 'Couldn’t reach the server to delete your account. Check your connection and try again.',
      signedOut: 'Sign in again to delete your account.',
      failed: 'Couldn’t delete your account. Please try again.',
    },
    loadFailed: {
      title: 'Couldn’t open your trips',
      message: 'Nothing was deleted. Free up some storage or update Landside, then try again.',
      reset: 'Download them again',
      resetTitle: 'Download your trips again?',
      resetMessage:
        'Your trips and unsynced changes are kept. The original messages, screenshots and recordings on this phone are not.',
    },
  },
  'zh-TW': {
    signOut: {
      title: '要登出嗎？',
      message: '所有資料都已同步。重新登入前不會收到提醒。',
      unsyncedMessage:
        '還有 {{count}} 筆變更尚未同步，只存在這支手機上。在這裡用 {{email}} 重新登入後才會上傳。',
      confirm: '登出',
      confirmUnsynced: '仍要登出',
      failed: '無法登出，請再試一次。',
    },
    deletion: {
      title: '要刪除帳號嗎？',
      message: '{{email}} 的所有行程、客戶、收入和原始訂單都會從伺服器和你的手機刪除，而且無法復原。',
      confirm: '全部刪除',
      offline: '連不上伺服器，無法刪除帳號。請檢查網路後再試一次。',
      signedOut: '請先重新登入，才能刪除帳號。',
      failed: '無法刪除帳號，請再試一次。',
    },
    loadFailed: {
      title: '無法開啟你的行程',
      message: '資料都還在。請清出一些儲存空間或更新 Landside，再試一次。',
      reset: '重新下載',
      resetTitle: '要重新下載行程嗎？',
      resetMessage: '行程和尚未同步的變更都會保留，但這支手機上的原始訊息、截圖和錄音不會保留。',
    },
  },
});
