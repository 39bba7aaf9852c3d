import { kstDay, kstTime } from '../time.ts';
import { VERDICT_PROBLEMS, type VerdictProblem } from '../trades/checklists.ts';
import { refusalKind } from './kind.ts';

const wallClock = (iso: string) => `${kstDay(new Date(iso))} ${kstTime(new Date(iso))}`;

export const tradeRefusals = {
  selling_banned: refusalKind<{ until: string }>(
    403,
    ({ until }) => `페널티가 쌓여 ${wallClock(until)}까지 판매할 수 없어요.`,
    ({ until }) => `Penalty points bar you from selling until ${wallClock(until)} KST.`,
  ),
  payout_account_required: refusalKind(
    422,
    '판매하려면 인증된 정산 계좌가 필요해요.',
    'Selling needs a verified payout account.',
  ),
  proof_required: refusalKind(
    403,
    '정산 계좌를 바꾸려면 본인 확인이 필요해요.',
    'Changing the payout account needs your password or a code.',
  ),
  deadline_passed: refusalKind(
    409,
    '발송 기한이 지나 운송장을 입력할 수 없어요.',
    'The shipping deadline has passed, so tracking can no longer be entered.',
  ),
  verdict_incomplete: refusalKind<{ problem: VerdictProblem }>(
    422,
    ({ problem }) => VERDICT_PROBLEMS[problem].ko,
    ({ problem }) => VERDICT_PROBLEMS[problem].en,
  ),
  own_case: refusalKind(
    403,
    '본인이 당사자인 건은 다른 직원이 처리해야 해요.',
    'You are a party to this, so another staff member must handle it.',
  ),
  not_shipped: refusalKind(409, '아직 발송되지 않은 상품이에요.', 'This item has not been shipped yet.'),
  no_points: refusalKind(409, '면제할 페널티가 없어요.', 'There is no penalty point to waive.'),
  no_payouts_due: refusalKind(409, '내보낼 정산 건이 없어요.', 'No payout is ready to export.'),
  owed_changed: refusalKind<{ owed: number }>(
    409,
    '납부할 금액이 바뀌었어요. 다시 확인해 주세요.',
    'The amount that you owe has changed. Check it again.',
  ),
};
