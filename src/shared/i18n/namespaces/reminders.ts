import { defineNamespace } from '../define-namespace';

export const reminders = defineNamespace({
  en: { channel: 'Trip reminders', title: 'Pick-up at {{time}}, in {{duration}}' },
  'zh-TW': { channel: '行程提醒', title: '{{time}} 上車，還有 {{duration}}' },
});
