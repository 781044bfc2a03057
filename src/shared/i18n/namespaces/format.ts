import { defineNamespace } from '../define-namespace';

export const format = defineNamespace({
  en: {
    days: '{{value}} d',
    hours: '{{value}} h',
    minutes: '{{value}} min',
    future: 'in {{duration}}',
    past: '{{duration}} ago',
    now: 'now',
    km: '{{value}} km',
  },
  'zh-TW': {
    days: '{{value}} 天',
    hours: '{{value}} 小時',
    minutes: '{{value}} 分',
    future: '還有 {{duration}}',
    past: '已過 {{duration}}',
    now: '現在',
    km: '{{value}} 公里',
  },
});
