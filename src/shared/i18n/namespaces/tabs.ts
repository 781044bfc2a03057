import { defineNamespace } from '../define-namespace';

export const tabs = defineNamespace({
  en: {
    Today: 'Today',
    Calendar: 'Calendar',
    Earnings: 'Earnings',
    Customers: 'Customers',
    Settings: 'Settings',
  },
  'zh-TW': { Today: '今天', Calendar: '行事曆', Earnings: '收入', Customers: '客戶', Settings: '設定' },
});
