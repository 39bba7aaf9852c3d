import { DECLINE_REASONS, MAX_CARDS, type DeclineReason } from '../payments/cards.ts';
import { refusalKind } from './kind.ts';

export const paymentRefusals = {
  payment_declined: refusalKind<{ reason: DeclineReason }>(
    402,
    ({ reason }) => `결제되지 않았어요. ${DECLINE_REASONS[reason].ko}`,
    ({ reason }) => `The payment did not go through. ${DECLINE_REASONS[reason].en}`,
  ),
  card_rejected: refusalKind<{ reason: DeclineReason }>(
    422,
    ({ reason }) => `카드를 등록하지 못했어요. ${DECLINE_REASONS[reason].ko}`,
    ({ reason }) => `The card was not saved. ${DECLINE_REASONS[reason].en}`,
  ),
  card_needed: refusalKind(422, '결제할 카드를 먼저 등록해 주세요.', 'Add a card to pay with first.'),
  too_many_cards: refusalKind(
    409,
    `카드는 ${MAX_CARDS}장까지 등록할 수 있어요.`,
    `You can save up to ${MAX_CARDS} cards.`,
  ),
};
