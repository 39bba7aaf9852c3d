import { texts } from './texts';

export const useDeletionText = texts('deletion', {
  title: ['회원 탈퇴', 'Delete account'],
  blocked: ['아직 탈퇴할 수 없어요', 'You cannot delete your account yet'],
  blockedHint: ['아래 항목이 모두 끝나면 탈퇴할 수 있어요.', 'You can once each of these is settled.'],
  open_trades: ['진행 중인 거래', 'Open trades'],
  stored_units: ['창고에 보관 중인 상품', 'Units in the warehouse'],
  units_in_transit: ['입고·반송 중인 상품', 'Units on their way in or out'],
  unsettled_payments: ['처리 중인 결제·환불', 'Payments or refunds under way'],
  payouts_due: ['아직 받지 않은 정산금', 'Payouts not yet paid'],
  money_owed: ['미납 금액', 'An amount that you owe'],
  staff_roles: ['관리자가 해제해야 하는 운영 권한', 'Staff roles for an admin to remove'],
  whatHappens: ['탈퇴하면', 'When you delete it'],
  orders: ['입찰이 모두 취소돼요', 'Bids and asks are cancelled'],
  ordersHint: ['입찰에 걸려 있던 카드 승인도 함께 풀려요.', 'The holds on your card are released.'],
  profile: ['개인정보가 지워져요', 'Your personal data is erased'],
  profileHint: [
    '프로필, 주소, 카드, 계좌와 사진을 지우고 게시물과 댓글을 숨겨요.',
    'Profile, addresses, cards, payout account and photos go. Posts and comments are hidden.',
  ],
  records: ['거래 기록은 남아요', 'Trade records stay'],
  recordsHint: [
    '전자상거래법에 따라 거래와 결제 기록은 프로필과 분리해 5년간 보관해요.',
    'Korean e-commerce law asks us to keep trade and payment records for five years. They are detached from your profile.',
  ],
  question: ['정말 탈퇴할까요?', 'Delete your account?'],
  final: ['탈퇴는 되돌릴 수 없어요.', 'This cannot be undone.'],
  delete: ['탈퇴', 'Delete'],
  deleteForGood: ['탈퇴하기', 'Delete my account'],
  deleted: ['탈퇴했어요', 'Your account is deleted'],
});
