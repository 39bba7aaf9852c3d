import type { ServerModule } from '../platform/module.ts';
import { checkAdapter } from './choose-gateway.ts';
import { followUpPayments } from './follow-up-payments.ts';
import { sendRefunds } from './refund-payment.ts';
import { routes } from './routes.ts';

export { askGateway, attemptCharge } from './attempt-payment.ts';
export { auditPayments } from './audit-payments.ts';
export { addSandboxCard, type SavedCard } from './cards.ts';
export { blankPaymentCards, erasePaymentsData, paymentsDeletionBlockers } from './erase-payments.ts';
export { voidHolds } from './follow-up-payments.ts';
export { readOutcomes, type FinalOutcome } from './outcomes.ts';
export {
  paymentInsert,
  recordCapture,
  recordCharge,
  recordPayment,
  recordRepeat,
  type Attempt,
} from './record-payment.ts';
export { refundPayment } from './refund-payment.ts';
export { settleAnswered } from './settle-answered.ts';

const sweeps = [followUpPayments, sendRefunds];

export const paymentsModule: ServerModule = {
  routes,
  sweeps,
  async start(ctx) {
    await checkAdapter(ctx);
    for (const sweep of sweeps) await sweep.setServing(ctx, true);
  },
  async stop(ctx) {
    for (const sweep of sweeps) await sweep.setServing(ctx, false);
  },
};
