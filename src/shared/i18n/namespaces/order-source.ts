import { defineNamespace } from '../define-namespace';

export const orderSource = defineNamespace({
  en: {
    title: { text: 'Original message', image: 'Original image', audio: 'Original recording' },
    viewImage: 'View the original image',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showAll: 'Show the whole message',
    showLess: 'Show less',
  },
  'zh-TW': {
    title: { text: '原始訊息', image: '原始圖片', audio: '原始錄音' },
    viewImage: '查看原始圖片',
    zoomIn: '放大',
    zoomOut: '縮小',
    showAll: '顯示完整訊息',
    showLess: '收合',
  },
});
