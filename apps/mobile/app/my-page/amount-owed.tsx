import { Button, Column, confirm, Notice } from '../../components/kit';
import { describeCard } from '../../components/trading/account-rows';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useDetailsText } from '../../locales/checkout-details';
import { useFormat } from '../../locales/format';
import { usePayoutText } from '../../locales/payouts';
import { useRead } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useOnline } from '../../stores/connection';

/** Offers to pay what is owed with the default card. */
export function AmountOwed({ owed }: { owed: number }) {
  const t = usePayoutText();
  const detailsText = useDetailsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const cards = useRead('GET /me/cards', {}, { enabled: owed > 0 }).data?.items;
  const payment = useKeyedSend<'POST /me/debts/payment'>({
    intent: 'pay what is owed',
    link: '/my/payouts',
    refetches: ['GET /me/selling', 'GET /me/debts'],
    onSuccess: () => toast.success(t('paid')),
  });
  if (payment.unsettled) return <UnsettledRequest request={payment.unsettled} />;
  if (owed === 0) return null;

  const amount = format.won(owed);
  const card = cards?.[0];
  const pay = async () => {
    if (!card) return navigation.navigate('CardForm');
    if (
      await confirm({
        title: t('payQuestion', { amount, card: describeCard(card) }),
        confirmLabel: t('payNow'),
        icon: 'card',
      })
    )
      payment.send('POST /me/debts/payment', { body: { amount: owed, cardId: card.id } });
  };
  return (
    <Column gap="s">
      <Notice tone="warning" text={t('owedHint')} />
      <Button
        label={cards && !card ? detailsText('addCard') : t('pay', { amount })}
        busy={payment.busy}
        disabled={!online || !cards}
        onPress={pay}
      />
    </Column>
  );
}
