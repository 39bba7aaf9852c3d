import type { ItemOf } from '@hanjeong/client/query';
import type { Payout } from '@hanjeong/contract';
import { DEBT_REASON_NAMES } from '@hanjeong/rules';
import { useState, type ReactElement } from 'react';
import {
  Card,
  Column,
  Divider,
  Figure,
  Inline,
  Notice,
  ProductLine,
  Screen,
  Segmented,
  Text,
  Touchable,
} from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { PayoutBadge } from '../../components/trades/payout-badge';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { usePayoutText } from '../../locales/payouts';
import { refetch, usePages, useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { AmountOwed } from './amount-owed';
import { SalesDownload } from './sales-download';

const refetchAll = () => refetch('GET /me/selling', 'GET /me/payouts', 'GET /me/debts');

function PayoutCard({ payout }: { payout: Payout }) {
  const t = usePayoutText();
  const format = useFormat();
  const sizeText = useSizeText();
  const navigation = useAppNavigation();
  const { tradeId, product, size, amount, owedDeducted, status, failureReason } = payout;
  return (
    <Touchable onPress={() => navigation.navigate('Trade', { tradeId })}>
      <Card>
        <ProductLine product={product} detail={sizeText(size)} />
        <Divider />
        <Inline wrap>
          <PayoutBadge status={status} />
          <Text variant="caption" colour="secondary" style={{ flexGrow: 1 }}>
            {format.date(payout.paidAt ?? payout.createdAt)}
          </Text>
          <Text variant="button" figures>
            {format.won(amount)}
          </Text>
        </Inline>
        {owedDeducted > 0 && (
          <Text variant="caption" colour="secondary" align="right">
            {t('deducted', { amount: format.won(owedDeducted) })}
          </Text>
        )}
        {status === 'failed' && (
          <Notice tone="danger" title={failureReason ?? undefined} text={t('failedHint')} />
        )}
      </Card>
    </Touchable>
  );
}

function DebtCard({ debt: { reason, amount, createdAt } }: { debt: ItemOf<'GET /me/debts'> }) {
  const format = useFormat();
  return (
    <Card>
      <Inline>
        <Column grow>
          <Text variant="cardTitle">{DEBT_REASON_NAMES[reason][format.language]}</Text>
          <Text variant="caption" colour="secondary">
            {format.date(createdAt)}
          </Text>
        </Column>
        <Text variant="button" colour={amount > 0 ? 'danger' : 'green'} figures>
          {`${amount > 0 ? '+' : '-'}${format.won(Math.abs(amount))}`}
        </Text>
      </Inline>
    </Card>
  );
}

function Lists({ tab, header }: { tab: 'payouts' | 'debts'; header: ReactElement }) {
  const t = usePayoutText();
  const payouts = usePages('GET /me/payouts', {});
  const debts = usePages('GET /me/debts', {}, { enabled: tab === 'debts' });
  return (
    <PagedList<Payout | ItemOf<'GET /me/debts'>>
      spaced
      header={header}
      pages={{ ...(tab === 'payouts' ? payouts : debts), refetch: refetchAll }}
      renderItem={(item) => ('tradeId' in item ? <PayoutCard payout={item} /> : <DebtCard debt={item} />)}
      empty={
        tab === 'payouts'
          ? { icon: 'wallet-outline', title: t('noPayouts'), hint: t('noPayoutsHint') }
          : { icon: 'receipt-outline', title: t('noDebts'), hint: t('noDebtsHint') }
      }
    />
  );
}

export default function PayoutsScreen() {
  const t = usePayoutText();
  const format = useFormat();
  const [tab, setTab] = useState<'payouts' | 'debts'>('payouts');
  const selling = useRead('GET /me/selling', {}).data;
  const header = (
    <Column gap="m" pad="all" style={{ paddingBottom: 0 }}>
      <Card>
        <Figure total label={t('pending')} value={format.won(selling?.pendingPayout)} colour="green" />
        <Figure
          total
          label={t('owed')}
          value={format.won(selling?.owed)}
          colour={selling?.owed ? 'danger' : 'text'}
        />
      </Card>
      {selling && <AmountOwed owed={selling.owed} />}
      <Segmented
        options={[
          { value: 'payouts', label: t('payouts') },
          { value: 'debts', label: t('owedHistory') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  return (
    <Screen title={t('payouts')} layout="fixed" actions={<SalesDownload />}>
      <Lists tab={tab} header={header} />
    </Screen>
  );
}
