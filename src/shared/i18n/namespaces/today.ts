import { defineNamespace } from '../define-namespace';

export const today = defineNamespace({
  en: {
    fitCheck: 'Fit check',
    addTrip: 'Add a trip',
    emptyTitle: 'No trips today — add one',
    emptyMessage: 'Paste a message, pick a screenshot or record a voice note.',
  },
  'zh-TW': {
    fitCheck: '能接嗎',
    addTrip: '新增行程',
    emptyTitle: '今天沒有行程，新增一趟吧',
    emptyMessage: '貼上訊息、選一張截圖，或錄一段語音。',
  },
});
