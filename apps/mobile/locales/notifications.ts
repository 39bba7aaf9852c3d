import { texts } from './texts';

export const useNotificationText = texts('notifications', {
  title: ['알림', 'Notifications'],
  trade: ['거래', 'Trades'],
  match: ['입찰', 'Bids and asks'],
  release: ['발매', 'Releases'],
  style: ['스타일', 'Style'],
  unread: ['읽지 않음', 'Unread'],
  markAll: ['모두 읽음', 'Read all'],
  markOne: ['{{title}} 읽음으로 표시', 'Mark as read: {{title}}'],
  empty: ['알림이 없어요', 'No notifications'],
  emptyHint: [
    '거래, 입찰, 발매와 스타일 소식이 여기에 모여요.',
    'News of your trades, bids, releases and posts arrives here.',
  ],
  settings: ['알림 설정', 'Notification settings'],
  tradeHint: ['발송, 검수, 배송과 정산', 'Shipping, inspection, delivery and payouts'],
  matchHint: ['체결, 만료와 가격 변동', 'Matches, expiry and price moves'],
  releaseHint: ['알림을 켠 발매 소식', 'Releases you follow'],
  styleHint: ['좋아요, 댓글과 팔로우', 'Likes, comments and follows'],
  urgent: [
    '발송 기한, 입찰 체결, 검수 불합격, 발매 변경처럼 놓치면 안 되는 소식은 꺼 두어도 알림과 함께 메일이나 문자로 보내 드려요.',
    'Shipping deadlines, matched bids, failed inspections and changed releases always reach you, by email or SMS too.',
  ],
  deviceOff: [
    '기기 알림이 꺼져 있어 앱을 닫으면 발매 알림을 받을 수 없어요.',
    'Notifications are off on this phone, so release reminders cannot reach you outside the app.',
  ],
});
