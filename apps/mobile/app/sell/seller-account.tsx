import type { SellerStanding } from '@hanjeong/contract';
import { BAN_DAYS, BAN_POINTS, BANKS, HOUR, SHIP_WITHIN, type Category } from '@hanjeong/rules';
import { Card, Column, Notice, Text } from '../../components/kit';
import { AccountRow } from '../../components/trading/account-rows';
import { InspectionStandardLink } from '../../components/trading/inspection-standard';
import { useFormat } from '../../locales/format';
import { useSellText } from '../../locales/sell';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';

export const useStanding = () => useRead('GET /me/selling', {}, { staleTime: 0 });

export function PayoutAccountRow() {
  const t = useSellText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const standing = useStanding();
  const account = standing.data?.payoutAccount;
  const parts = account && [
    `${BANKS[account.bankCode][format.language]} ${account.accountNumberMasked}`,
    !account.verified && t('unverified'),
  ];
  return (
    <AccountRow
      label={t('payoutAccount')}
      icon="wallet-outline"
      query={standing}
      value={parts?.filter(Boolean).join(' · ')}
      whenMissing={t('addAccount')}
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}

export function BanNotice({ until }: { until: string }) {
  const t = useSellText();
  const format = useFormat();
  const text = t('bannedText', { points: BAN_POINTS, until: format.dayAndTime(until) });
  return <Notice tone="danger" icon="ban" title={t('banned')} text={text} />;
}

interface SellerTermsProps {
  category: Category;
  fromStorage: boolean;
  standing: SellerStanding | undefined;
}

export function SellerTerms({ category, fromStorage, standing }: SellerTermsProps) {
  const t = useSellText();
  return (
    <Card>
      <Column>
        <Text colour="secondary">
          {fromStorage
            ? t('storedTerms')
            : t('terms', { hours: SHIP_WITHIN / HOUR, points: BAN_POINTS, days: BAN_DAYS })}
        </Text>
        {!fromStorage && standing?.penaltyPoints ? (
          <Text variant="cardTitle" colour="warning">
            {t('points', { count: standing.penaltyPoints })}
          </Text>
        ) : null}
        <InspectionStandardLink category={category} />
      </Column>
    </Card>
  );
}
