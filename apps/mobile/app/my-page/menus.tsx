import { BANKS } from '@hanjeong/rules';
import { Panel, Row } from '../../components/kit';
import { useDetailsText } from '../../locales/checkout-details';
import { useFormat } from '../../locales/format';
import { useMyPageText } from '../../locales/my-page';
import { useNotificationText } from '../../locales/notifications';
import { usePayoutText } from '../../locales/payouts';
import { useRead, useSite } from '../../services/api';
import { copyText } from '../../services/clipboard';
import { useAppNavigation } from '../../services/navigation';

export function MoneyMenu() {
  const t = useMyPageText();
  const detailsText = useDetailsText();
  const payoutText = usePayoutText();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { payoutAccount: account, owed, pendingPayout } = useRead('GET /me/selling', {}).data ?? {};
  const bank =
    account && (account.verified ? BANKS[account.bankCode][format.language] : payoutText('unverified'));
  const money = [
    pendingPayout && `${payoutText('pending')} ${format.won(pendingPayout)}`,
    owed && t('owes', { amount: format.won(owed) }),
  ];
  return (
    <Panel title={t('trading')}>
      <Row icon="location" label={detailsText('addresses')} onPress={() => navigate('Addresses')} />
      <Row icon="card" label={detailsText('cards')} onPress={() => navigate('Cards')} />
      <Row
        icon="business"
        label={payoutText('account')}
        detail={bank ?? undefined}
        onPress={() => navigate('PayoutAccount')}
      />
      <Row
        icon="wallet"
        label={payoutText('payouts')}
        detail={money.filter(Boolean).join(' · ')}
        onPress={() => navigate('Payouts')}
      />
    </Panel>
  );
}

export function StyleMenu({ userId }: { userId: string }) {
  const t = useMyPageText();
  const { navigate } = useAppNavigation();
  return (
    <Panel title={t('style')}>
      <Row icon="images" label={t('myStyle')} onPress={() => navigate('Profile', { userId })} />
      <Row icon="bookmark" label={t('savedPosts')} onPress={() => navigate('SavedPosts')} />
      <Row icon="ban" label={t('blocked')} onPress={() => navigate('BlockedUsers')} />
    </Panel>
  );
}

export function SettingsMenu({ isMember }: { isMember: boolean }) {
  const t = useMyPageText();
  const notificationText = useNotificationText();
  const { navigate } = useAppNavigation();
  const support = useSite()?.supportContact;
  return (
    <Panel title={t('settings')}>
      {isMember && (
        <Row
          icon="notifications"
          tone="neutral"
          label={notificationText('settings')}
          onPress={() => navigate('NotificationSettings')}
        />
      )}
      {isMember && (
        <Row
          icon="calendar"
          tone="neutral"
          label={t('releaseSettings')}
          onPress={() => navigate('ReleaseSettings')}
        />
      )}
      <Row icon="resize" tone="neutral" label={t('mySizes')} onPress={() => navigate('MySizes')} />
      <Row icon="contrast" tone="neutral" label={t('appearance')} onPress={() => navigate('Appearance')} />
      {isMember && (
        <Row icon="lock-closed" tone="neutral" label={t('security')} onPress={() => navigate('Security')} />
      )}
      {support && (
        <Row
          icon="headset"
          tone="neutral"
          label={t('support')}
          detail={support}
          trailing={false}
          onPress={() => copyText(support)}
        />
      )}
    </Panel>
  );
}
