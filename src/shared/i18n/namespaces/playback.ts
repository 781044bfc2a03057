import { defineNamespace } from '../define-namespace';

export const playback = defineNamespace({
  en: { play: 'Play the recording', pause: 'Pause the recording', position: 'Playback position' },
  'zh-TW': { play: '播放錄音', pause: '暫停播放', position: '播放進度' },
});
