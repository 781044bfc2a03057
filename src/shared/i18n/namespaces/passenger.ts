import { defineNamespace } from '../define-namespace';

export const passenger = defineNamespace({
  en: {
    owes: 'They owe you',
    owesHint: 'Open a trip below to record a payment.',
    fares: 'Fares',
    empty: { title: 'No trips yet', message: 'Their trips and what they have paid will appear here.' },
    booking: {
      first: 'Book a trip',
      again: 'Book again',
      same: 'Same trip',
      return: 'Return trip',
      other: 'A different trip',
    },
    editor: {
      newTitle: 'New passenger',
      editTitle: 'Edit passenger',
      name: 'Name',
      contactRequired: 'Enter a name or a phone number.',
      duplicatePhone: 'That number already belongs to “{{name}}”.',
      notesPlaceholder: 'Usual address, preferences, receipts',
      merge: 'Merge into another passenger',
      mergeHint: 'When two entries are the same person',
    },
  },
  'zh-TW': {
    owes: '乘客還沒付',
    owesHint: '打開未收款的行程即可記錄收款。',
    fares: '車資',
    empty: { title: '還沒有行程', message: '這位乘客的行程和付款狀況會顯示在這裡。' },
    booking: { first: '預約行程', again: '再次預約', same: '相同行程', return: '回程', other: '其他行程' },
    editor: {
      newTitle: '新增乘客',
      editTitle: '編輯乘客',
      name: '姓名',
      contactRequired: '請輸入姓名或電話。',
      duplicatePhone: '這個號碼已經是「{{name}}」的。',
      notesPlaceholder: '常用地址、乘車習慣、收據抬頭',
      merge: '併入另一位乘客',
      mergeHint: '同一個人建了兩筆時使用',
    },
  },
});
