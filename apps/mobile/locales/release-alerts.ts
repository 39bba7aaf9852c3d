import { texts } from './texts';

export const useAlertText = texts('release-alerts', {
  channel: ['발매 알림', 'Release alerts'],
  toggle: ['{{product}}, {{retailer}} 알림', 'Notify me: {{product}}, {{retailer}}'],
  blockedTitle: ['휴대폰 알림이 꺼져 있어요', 'Phone notifications are off'],
  blockedText: [
    '알림은 앱의 알림 목록으로 와요. 앱을 닫아도 받으려면 설정에서 알림을 허용해 주세요.',
    'Alerts still reach the list in the app. To get them while the app is closed, allow notifications in Settings.',
  ],
  notNow: ['나중에', 'Not now'],
});
