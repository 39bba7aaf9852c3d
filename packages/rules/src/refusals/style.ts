import { refusalKind } from './kind.ts';

export const styleRefusals = {
  style_terms_needed: refusalKind(
    422,
    '첫 게시물을 올리려면 커뮤니티 이용 규칙에 동의해 주세요.',
    'Accept the community rules before your first post.',
  ),
  style_suspended: refusalKind(
    403,
    '커뮤니티 이용 규칙 위반으로 스타일 활동이 제한되었어요. 거래는 그대로 할 수 있어요.',
    'Your style activity is suspended for breaking the community rules. You can still trade.',
  ),
  blocked_word: refusalKind<{ word: string }>(
    422,
    ({ word }) => `쓸 수 없는 표현이 있어요: ${word}`,
    ({ word }) => `This wording is not allowed: ${word}`,
  ),
  tag_unavailable: refusalKind(
    422,
    '태그할 수 없는 상품이 있어요. 태그를 지우고 다시 골라 주세요.',
    'A tagged product is no longer in the catalog. Remove it and choose again.',
  ),
  purchase_unverified: refusalKind(
    422,
    '구매 인증은 직접 구매해 배송받은 상품에만 붙일 수 있어요.',
    'Only something that you bought here and received can be marked as a verified purchase.',
  ),
  not_for_oneself: refusalKind(422, '나 자신에게는 할 수 없어요.', 'You cannot do this to yourself.'),
  follow_limit: refusalKind<{ limit: number }>(
    422,
    ({ limit }) => `최대 ${limit}명까지 팔로우할 수 있어요.`,
    ({ limit }) => `You can follow at most ${limit} people.`,
  ),
  feed_expired: refusalKind(
    410,
    '피드가 오래되었어요. 새로고침해 주세요.',
    'This feed is out of date. Load it again from the top.',
  ),
};
