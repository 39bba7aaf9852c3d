import type { Trade } from '@hanjeong/contract';
import { buyerCancellation } from '@hanjeong/rules';
import { Button, Column, confirm, Text } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useWrite } from '../../services/api';
import { serverNow } from '../../services/server-time';
import { useOnline } from '../../stores/connection';
import { showTrade } from './show-trade';

export function CancelPurchase({ trade: { id, price, sellerShipDeadline } }: { trade: Trade }) {
  const t = useTradeText();
  const { won } = useFormat();
  const online = useOnline();
  const cancel = useWrite('POST /trades/:id/cancel', {
    refetches: ['GET /trades/:id'],
    onSuccess: showTrade,
  });

  async function ask() {
    const { fee, refund } = buyerCancellation(price);
    const isFree = sellerShipDeadline !== null && serverNow() >= new Date(sellerShipDeadline);
    const sure = await confirm({
      title: t('cancelTitle'),
      text: isFree ? t('cancelFree') : t('cancelTerms', { fee: won(fee), refund: won(refund) }),
      confirmLabel: t('cancelConfirm'),
      cancelLabel: t('keepPurchase'),
      tone: 'danger',
    });
    if (sure) cancel.mutate({ params: { id } });
  }

  return (
    <Column gap="s">
      <Button
        label={t('cancelPurchase')}
        kind="outlined"
        tone="danger"
        busy={cancel.isPending}
        disabled={!online}
        onPress={() => void ask()}
      />
      <Text variant="caption" colour="secondary" align="center">
        {t('cancelHint')}
      </Text>
    </Column>
  );
}
