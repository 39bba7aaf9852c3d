import { refusalKind } from './kind.ts';

export const storageRefusals = {
  unit_unavailable: refusalKind(
    409,
    '지금은 쓸 수 없는 보관 상품이에요. 상태를 다시 확인해 주세요.',
    'This stored item is not available now. Check its status.',
  ),
};
