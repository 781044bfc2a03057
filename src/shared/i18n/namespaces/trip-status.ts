import { defineNamespace } from '../define-namespace';

export const tripStatus = defineNamespace({
  en: {
    action: {
      confirm: 'Confirm trip',
      start: 'Start trip',
      complete: 'Complete trip',
      cancel: 'Cancel trip',
      reopen: 'Reopen',
    },
    done: {
      confirm: 'Trip confirmed',
      start: 'Trip started',
      complete: 'Trip completed',
      cancel: 'Trip cancelled',
      reopen: 'Trip reopened',
    },
    completion: {
      title: 'Complete this trip',
      distance: 'Distance driven',
      distanceUnit: 'km',
      invalidDistance: 'Enter a distance such as 46.5.',
      fare: 'Fare',
      fareHint: 'This trip has no fare yet. You can also add it later.',
      alreadyPaid: 'Already paid. Nothing to collect.',
    },
    cancellation: {
      title: 'Cancel this trip?',
      fee: 'Cancellation fee (optional)',
      feeHint: 'For a no-show or a deposit you keep. It counts in your earnings.',
      keepDeposit: 'Keep the {{amount}} already paid',
      payerLabel: 'Who pays the fee',
      payer: { passenger: 'Passenger pays', source: 'Source pays' },
      keepTrip: 'Keep trip',
    },
  },
  'zh-TW': {
    action: {
      confirm: '確認行程',
      start: '開始行程',
      complete: '完成行程',
      cancel: '取消行程',
      reopen: '重新開啟',
    },
    done: {
      confirm: '行程已確認',
      start: '行程已開始',
      complete: '行程已完成',
      cancel: '行程已取消',
      reopen: '行程已重新開啟',
    },
    completion: {
      title: '完成這趟行程',
      distance: '實際里程',
      distanceUnit: '公里',
      invalidDistance: '請輸入里程，例如 46.5。',
      fare: '車資',
      fareHint: '這趟還沒有車資，也可以之後再補。',
      alreadyPaid: '款項已收齊，不用再收。',
    },
    cancellation: {
      title: '要取消這趟行程嗎？',
      fee: '取消費（選填）',
      feeHint: '例如空趟費或不退的訂金，會計入收入。',
      keepDeposit: '已收的 {{amount}} 不退還',
      payerLabel: '取消費由誰支付',
      payer: { passenger: '乘客付', source: '訂單來源付' },
      keepTrip: '保留行程',
    },
  },
});
