import { formatWon } from '../prices.ts';
import { refusalKind } from './kind.ts';

export const storageRefusals = {
  unit_unavailable: refusalKind(
    409,
    '지금은 쓸 수 없는 보관 상품이에요. 상태를 다시 확인해 주세요.',
    'This stored item is not available now. Check its status.',
  ),
  return_fee_changed: refusalKind<{ amount: number }>(
    409,
    ({ amount }) => `보관료가 더해져 회수 비용이 ${formatWon(amount, 'ko')}이 되었어요.`,
    ({ amount }) => `Another day of storage brings the return to ${formatWon(amount, 'en')}.`,
  ),
};
