import { texts } from './texts';

export const useSafetyText = texts('style-safety', {
  report: ['신고', 'Report'],
  reportPost: ['게시물 신고', 'Report post'],
  reportComment: ['댓글 신고', 'Report comment'],
  reportUser: ['사용자 신고', 'Report user'],
  reasonTitle: ['어떤 문제인가요?', 'What is wrong?'],
  note: ['자세한 내용 (선택)', 'Details (optional)'],
  anonymous: ['누가 신고했는지는 상대에게 알리지 않아요.', 'They are not told who reported them.'],
  sendReport: ['신고하기', 'Send report'],
  reported: ['신고를 접수했어요', 'Report sent'],
  block: ['차단', 'Block'],
  blockWhom: ['{{nickname}} 차단', 'Block {{nickname}}'],
  blockTitle: ['{{nickname}}님을 차단할까요?', 'Block {{nickname}}?'],
  blockText: [
    '서로의 게시물과 댓글이 보이지 않고 팔로우가 끊겨요. 거래에는 영향이 없어요.',
    'You will not see each other’s posts or comments, and follows end. Trades are not affected.',
  ],
  blocked: ['차단했어요', 'Blocked'],
  blockedProfile: ['차단한 사용자예요', 'You blocked this member'],
  unblock: ['차단 해제', 'Unblock'],
  blockedUsers: ['차단한 사용자', 'Blocked users'],
  nobodyBlocked: ['차단한 사용자가 없어요', 'No blocked users'],
  nobodyBlockedHint: [
    '프로필이나 게시물의 더보기에서 차단할 수 있어요.',
    'You can block someone from their profile or post.',
  ],
  rules: ['커뮤니티 이용 규칙', 'Community rules'],
  ownPhotos: ['내 사진만 올려요', 'Post your own photos'],
  ownPhotosText: [
    '직접 찍었거나 허락받은 사진만 올려요. 사진의 권리는 나에게 있고, 한정은 서비스 안에서 보여 주는 데만 써요. 위치 정보는 지워져요.',
    'Use photos that you took or may share. They stay yours; Hanjeong only shows them in the service, with location data removed.',
  ],
  respect: ['서로 존중해요', 'Respect each other'],
  respectText: [
    '욕설, 괴롭힘, 혐오, 선정적·폭력적 내용과 타인의 개인정보는 허용하지 않아요.',
    'There is no tolerance for abuse, hate, sexual or violent content, or others’ private details.',
  ],
  noDeals: ['광고와 외부 거래는 안 돼요', 'No ads or outside deals'],
  noDealsText: [
    '스팸, 가품 홍보, 검수를 거치지 않는 거래 유도는 금지예요.',
    'Spam, promoting fakes and arranging trades outside inspection are not allowed.',
  ],
  enforcement: ['어기면 숨겨져요', 'What breaks the rules is hidden'],
  enforcementText: [
    '게시물은 누구나 볼 수 있고, 신고되면 운영자가 확인해 숨기거나 스타일 활동을 제한할 수 있어요.',
    'Posts are public. Moderators review reports, and may hide content or suspend a member from the style feed.',
  ],
  appeal: ['문의와 이의 제기', 'Questions and appeals'],
});
