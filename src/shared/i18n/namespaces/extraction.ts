import { defineNamespace } from '../define-namespace';

export const extraction = defineNamespace({
  en: {
    offline: { title: 'No connection', message: 'Reading an order needs the internet.' },
    timeout: { title: 'This is taking too long', message: 'There was no answer within 30 seconds.' },
    busy: { title: 'The server is busy', message: 'Try again in a moment.' },
    signed_out: { title: 'You are signed out', message: 'Sign in again to read this order.' },
    no_order: {
      title: 'No order found',
      message: 'An order needs a date, a time or a place, such as “19/1 06:30 Taoyuan Airport to Xinyi”.',
    },
    text_too_long: {
      title: 'This text is too long',
      message: 'The limit is 20,000 characters. Send it in parts.',
    },
    too_many_orders: {
      title: 'Too many orders at once',
      message: 'The limit is 100 orders. Send them in parts.',
    },
    image_too_large: {
      title: 'This image is too large',
      message: 'The limit is 10 MB. Crop it to the order, or take a screenshot of it.',
    },
    image_too_many_pixels: {
      title: 'This image is too large',
      message: 'Crop it to the order, or take a screenshot of it.',
    },
    image_format_unsupported: {
      title: 'This image format isn’t supported',
      message: 'Use a JPEG, PNG, WebP or HEIC image.',
    },
    image_corrupt: { title: 'This image is damaged', message: 'Take the screenshot or photo again.' },
    image_without_text: {
      title: 'No text in this image',
      message: 'Use a sharp screenshot or photo that shows the order.',
    },
    audio_too_large: { title: 'This audio file is too large', message: 'The limit is 20 MB and 3 minutes.' },
    audio_too_long: { title: 'This recording is too long', message: 'The limit is 3 minutes.' },
    audio_format_unsupported: {
      title: 'This audio format isn’t supported',
      message: 'Use an M4A, AAC, MP3, WAV, Ogg or AMR file.',
    },
    audio_corrupt: {
      title: 'This audio file is damaged',
      message: 'Record the order again, or choose another file.',
    },
    audio_empty: { title: 'No speech in this recording', message: 'Hold the phone closer and record again.' },
    audio_language_unsupported: {
      title: 'Only English speech can be read',
      message:
        'Your recording is kept. For Mandarin, open the Text tab and tap the microphone on your keyboard.',
    },
    payload_too_large: {
      title: 'This file is too large',
      message: 'The limit is 10 MB for an image and 20 MB for audio.',
    },
    file_missing: { title: 'The original file is gone', message: 'Enter this trip manually.' },
    extraction_failed: { title: 'Couldn’t read this order', message: 'Something went wrong on our side.' },
  },
  'zh-TW': {
    offline: { title: '沒有網路連線', message: '辨識訂單需要連上網路。' },
    timeout: { title: '等候時間過長', message: '30 秒內沒有收到回應。' },
    busy: { title: '辨識服務忙碌中', message: '請稍後再試。' },
    signed_out: { title: '你已登出', message: '請重新登入後再辨識這張訂單。' },
    no_order: {
      title: '找不到訂單',
      message: '訂單至少要有日期、時間或地點，例如「1/19 06:30 桃園機場到信義區」。',
    },
    text_too_long: { title: '文字太長', message: '上限是 20,000 字，請分次處理。' },
    too_many_orders: { title: '一次的訂單太多', message: '一次最多 100 張訂單，請分次處理。' },
    image_too_large: { title: '圖片太大', message: '上限是 10 MB。請裁切到只剩訂單，或改用截圖。' },
    image_too_many_pixels: { title: '圖片尺寸太大', message: '請裁切到只剩訂單，或改用截圖。' },
    image_format_unsupported: { title: '不支援這種圖片', message: '請使用 JPEG、PNG、WebP 或 HEIC 圖片。' },
    image_corrupt: { title: '圖片已損毀', message: '請重新截圖或拍照。' },
    image_without_text: { title: '圖片裡沒有文字', message: '請使用看得清楚訂單內容的截圖或照片。' },
    audio_too_large: { title: '音訊檔太大', message: '上限是 20 MB、3 分鐘。' },
    audio_too_long: { title: '錄音太長', message: '最長 3 分鐘。' },
    audio_format_unsupported: {
      title: '不支援這種音訊',
      message: '請使用 M4A、AAC、MP3、WAV、Ogg 或 AMR 檔。',
    },
    audio_corrupt: { title: '音訊檔已損毀', message: '請重新錄音，或選擇其他檔案。' },
    audio_empty: { title: '錄音裡沒有說話聲', message: '請靠近手機再錄一次。' },
    audio_language_unsupported: {
      title: '目前只能辨識英語語音',
      message: '錄音已保留。要說中文，請到「文字」分頁，點鍵盤上的麥克風聽寫。',
    },
    payload_too_large: { title: '檔案太大', message: '圖片上限 10 MB，音訊上限 20 MB。' },
    file_missing: { title: '找不到原始檔案', message: '請手動輸入這趟行程。' },
    extraction_failed: { title: '無法辨識這張訂單', message: '系統發生問題。' },
  },
});
