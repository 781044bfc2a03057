import { defineNamespace } from '../define-namespace';

export const ui = defineNamespace({
  en: {
    clearField: 'Clear {{label}}',
    decrease: 'Decrease {{label}}',
    increase: 'Increase {{label}}',
    choose: 'Choose',
    previous: 'Previous',
    next: 'Next',
    notifications: 'Notifications',
    discard: {
      title: 'Discard your changes?',
      message: 'What you entered here will be lost.',
      keepEditing: 'Keep editing',
    },
    error: { title: 'Something went wrong', message: 'Your trips are safe on this phone.' },
    crash: {
      title: 'This screen stopped working',
      message: 'Your saved trips are safe on this phone. Try again to carry on.',
    },
  },
  'zh-TW': {
    clearField: '清除{{label}}',
    decrease: '減少{{label}}',
    increase: '增加{{label}}',
    choose: '請選擇',
    previous: '上一個',
    next: '下一個',
    notifications: '通知',
    discard: {
      title: '要捨棄變更嗎？',
      message: '剛才輸入的內容不會保留。',
      keepEditing: '繼續編輯',
    },
    error: { title: '發生問題', message: '你的行程仍安全存在這支手機上。' },
    crash: {
      title: '這個畫面無法運作',
      message: '已儲存的行程都還在這支手機上，請再試一次。',
    },
  },
});
