import { defineNamespace } from '../define-namespace';

export const place = defineNamespace({
  en: {
    placeholder: 'Address or place',
    prompt: 'Type an address, airport, station or hotel.',
    noMatches: 'No suggestions. The address is saved as you typed it.',
    unavailable: 'Suggestions are unavailable. The address is saved as you typed it.',
    useTypedText: 'Use as typed',
    kind: { passenger: 'This passenger’s past trip', past: 'Past trip', home: 'Home base' },
  },
  'zh-TW': {
    placeholder: '地址或地點',
    prompt: '輸入地址、機場、車站或飯店。',
    noMatches: '沒有建議地點，會照你輸入的地址儲存。',
    unavailable: '目前無法搜尋地點，會照你輸入的地址儲存。',
    useTypedText: '直接使用輸入的地址',
    kind: { passenger: '這位乘客去過', past: '跑過的地點', home: '出車地點' },
  },
});
