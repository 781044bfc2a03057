import { defineNamespace } from '../define-namespace';

export const conflictSheet = defineNamespace({
  en: {
    title_one: '{{count}} schedule conflict',
    title_other: '{{count}} schedule conflicts',
    saveAnyway: 'Save anyway',
  },
  'zh-TW': {
    title: '有 {{count}} 個行程衝突',
    saveAnyway: '仍要儲存',
  },
});
