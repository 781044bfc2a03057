import { defineNamespace } from '../define-namespace';

export const payment = defineNamespace({
  en: {
    markPaid: 'Mark paid',
    title: 'Record a payment',
    amount: 'Amount received',
    method: 'Paid by',
    preset: {
      passengerPart: 'Passenger’s part {{amount}}',
      full: 'In full {{amount}}',
      none: 'Not paid yet',
    },
    remainder: {
      none: 'Nothing will be left to pay.',
      any: '{{amount}} will still be due.',
      source: 'The order source will still owe {{amount}}.',
    },
    save: 'Save payment',
    recorded: '{{amount}} received',
    error: {
      invalidAmount: 'Enter an amount such as 1200.',
      amountRequired: 'Enter the amount you received.',
      aboveDue: 'That’s more than the {{amount}} still due.',
    },
  },
  'zh-TW': {
    markPaid: '收款',
    title: '記錄收款',
    amount: '實收金額',
    method: '付款方式',
    preset: { passengerPart: '乘客付 {{amount}}', full: '全額 {{amount}}', none: '還沒收' },
    remainder: {
      none: '這趟款項將全部收齊。',
      any: '還有 {{amount}} 未收。',
      source: '訂單來源還需補 {{amount}}。',
    },
    save: '儲存收款',
    recorded: '已收 {{amount}}',
    error: {
      invalidAmount: '請輸入金額，例如 1200。',
      amountRequired: '請輸入實收金額。',
      aboveDue: '不能超過未收的 {{amount}}。',
    },
  },
});
