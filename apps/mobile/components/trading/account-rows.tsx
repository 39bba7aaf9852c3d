import type { Address, Card } from '@hanjeong/contract';
import { useCommonText } from '../../locales/common';
import { useTradingText } from '../../locales/trading';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useCheckoutChoice } from '../../stores/checkout-choice';
import { Row, type IconName } from '../kit';

const chosenOrDefault = <Item extends { id: string }>(
  items: Item[] | undefined,
  id: string | null | undefined,
) => items?.find((item) => item.id === id) ?? items?.[0];

/** The address and the card for the next order: those picked, or else the account's defaults. */
export function useChosenAddress() {
  const query = useRead('GET /addresses', {});
  return { query, address: chosenOrDefault(query.data?.items, useCheckoutChoice().addressId) };
}

export function useChosenCard() {
  const query = useRead('GET /me/cards', {});
  return { query, card: chosenOrDefault(query.data?.items, useCheckoutChoice().cardId) };
}

export const describeAddress = ({ recipient, line1, line2 }: Address): string =>
  `${recipient} · ${line1} ${line2}`.trim();

export const describeCard = ({ brand, last4 }: Pick<Card, 'brand' | 'last4'>): string =>
  `${brand} ···· ${last4}`;

interface AccountRowProps {
  label: string;
  icon: IconName;
  query: { data: unknown; error: Error | null; refetch: () => unknown };
  /** What is on file, if anything. */
  value: string | undefined;
  whenMissing: string;
  onPress: () => void;
}

export function AccountRow({ label, icon, query, value, whenMissing, onPress }: AccountRowProps) {
  const t = useTradingText();
  const common = useCommonText();
  if (query.data !== undefined)
    return (
      <Row
        label={label}
        icon={icon}
        tone={value ? 'neutral' : 'warning'}
        detail={value ?? whenMissing}
        onPress={onPress}
      />
    );
  return query.error ? (
    <Row
      label={label}
      icon={icon}
      tone="warning"
      detail={t('notLoaded')}
      onPress={() => void query.refetch()}
    />
  ) : (
    <Row label={label} icon={icon} tone="neutral" detail={common('loading')} />
  );
}

export function AddressRow({ label }: { label: string }) {
  const t = useTradingText();
  const navigation = useAppNavigation();
  const { query, address } = useChosenAddress();
  return (
    <AccountRow
      label={label}
      icon="location-outline"
      query={query}
      value={address && describeAddress(address)}
      whenMissing={t('addAddress')}
      onPress={() =>
        address ? navigation.navigate('Addresses', { pick: 'yes' }) : navigation.navigate('AddressForm')
      }
    />
  );
}

export function CardRow() {
  const t = useTradingText();
  const navigation = useAppNavigation();
  const { query, card } = useChosenCard();
  return (
    <AccountRow
      label={t('card')}
      icon="card-outline"
      query={query}
      value={card && describeCard(card)}
      whenMissing={t('addCard')}
      onPress={() => (card ? navigation.navigate('Cards', { pick: 'yes' }) : navigation.navigate('CardForm'))}
    />
  );
}
