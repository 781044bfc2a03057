import { defineNamespace } from '../define-namespace';

export const tripContact = defineNamespace({
  en: {
    navigate: 'Navigate',
    call: 'Call',
    message: 'Message',
    showSign: 'Show sign',
    navigateTitle: 'Navigate to',
    target: { origin: 'Pick-up', stop: 'Stop', destination: 'Drop-off' },
    messageTitle: 'Message the passenger',
    messageLanguage: 'Language of the message',
    blankMessage: 'Write your own',
    template: {
      onMyWay: { title: 'On my way', body: 'Hello, this is your driver. I am on my way.' },
      arrived: { title: 'I have arrived', body: 'Hello, this is your driver. I have arrived.' },
      runningLate: {
        title: 'Running late',
        body: 'Hello, this is your driver. I am sorry, I will be a few minutes late.',
      },
      booking: {
        title: 'Booking details',
        body: 'Hello, this is your driver. I will pick you up on {{day}} at {{time}}, at {{origin}}.',
      },
    },
    linkFailed: {
      map: 'Couldn’t open the map app. Choose another one in Settings.',
      call: 'Couldn’t start the call on this device.',
      message: 'Couldn’t open messages on this device.',
    },
  },
  'zh-TW': {
    navigate: '導航',
    call: '打電話',
    message: '傳簡訊',
    showSign: '舉牌',
    navigateTitle: '導航到',
    target: { origin: '上車地點', stop: '停靠點', destination: '下車地點' },
    messageTitle: '傳簡訊給乘客',
    messageLanguage: '簡訊語言',
    blankMessage: '自己輸入',
    template: {
      onMyWay: { title: '已出發', body: '您好，我是您的司機，已經出發前往接您。' },
      arrived: { title: '已抵達', body: '您好，我是您的司機，已經抵達上車地點。' },
      runningLate: { title: '會晚點到', body: '您好，我是您的司機，不好意思，會晚幾分鐘到。' },
      booking: { title: '行程確認', body: '您好，我是您的司機，{{day}} {{time}} 會在{{origin}}接您。' },
    },
    linkFailed: {
      map: '無法開啟地圖，請到設定改用其他地圖 App。',
      call: '這台裝置無法撥打電話。',
      message: '這台裝置無法傳送簡訊。',
    },
  },
});
