import type { IdentityProof } from '@hanjeong/contract';
import type { DeletionBlocker } from '@hanjeong/rules';
import { Button, confirm, Loaded, Notice, Panel, Row, Screen, type IconName } from '../../components/kit';
import { useDeletionText } from '../../locales/deletion';
import { useRead, useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { countOpen } from './count-open';
import { IdentityCheck, useIdentityCheck } from './identity-check';
import { leaveAccount } from './leave-account';
import { useRefetchOnReturn } from './refetch-on-return';

const BLOCKERS: Record<
  DeletionBlocker['code'],
  { icon: IconName; settledAt?: 'Trades' | 'StorageInventory' | 'Payouts' }
> = {
  open_trades: { icon: 'swap-horizontal', settledAt: 'Trades' },
  stored_units: { icon: 'cube', settledAt: 'StorageInventory' },
  units_in_transit: { icon: 'car', settledAt: 'StorageInventory' },
  unsettled_payments: { icon: 'card' },
  payouts_due: { icon: 'wallet', settledAt: 'Payouts' },
  money_owed: { icon: 'receipt', settledAt: 'Payouts' },
  staff_roles: { icon: 'shield' },
};

function Blockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const t = useDeletionText();
  const navigation = useAppNavigation();
  const purchases = useRead('GET /me/trade-counts', {}).data?.buyer;
  const side = purchases && countOpen(purchases) > 0 ? 'buy' : 'sell';
  return (
    <>
      <Notice tone="warning" title={t('blocked')} text={t('blockedHint')} />
      <Panel>
        {blockers.map(({ code, count }) => {
          const { icon, settledAt } = BLOCKERS[code];
          const open =
            settledAt &&
            (() =>
              settledAt === 'Trades'
                ? navigation.navigate(settledAt, { side })
                : navigation.navigate(settledAt));
          return (
            <Row
              key={code}
              icon={icon}
              tone="warning"
              label={t(code)}
              value={code === 'money_owed' ? undefined : String(count)}
              onPress={open}
            />
          );
        })}
      </Panel>
    </>
  );
}

export default function DeleteAccountScreen() {
  const t = useDeletionText();
  const identity = useIdentityCheck();
  const deletion = useRead('GET /me/deletion', {}, { staleTime: 0 });
  useRefetchOnReturn('GET /me/deletion');
  const remove = useWrite('DELETE /me', {
    async onSuccess() {
      await leaveAccount();
      toast.success(t('deleted'));
    },
    onError(error) {
      identity.onError(error);
      void deletion.refetch();
    },
  });
  const askToDelete = async (body: IdentityProof) => {
    if (await confirm({ title: t('question'), text: t('final'), confirmLabel: t('delete'), tone: 'danger' }))
      remove.mutate({ body });
  };
  const submit = () => identity.withProof(askToDelete);
  const isClear = deletion.data?.blockers.length === 0;
  return (
    <Screen
      title={t('title')}
      onRefresh={deletion.refetch}
      footer={
        <Button
          label={t('deleteForGood')}
          tone="danger"
          disabled={!isClear}
          busy={remove.isPending}
          onPress={submit}
        />
      }
    >
      <Loaded query={deletion}>
        {({ blockers }) => (
          <>
            {!isClear && <Blockers blockers={blockers} />}
            <Panel title={t('whatHappens')}>
              <Row icon="pricetags" tone="neutral" label={t('orders')} detail={t('ordersHint')} />
              <Row icon="person-remove" tone="neutral" label={t('profile')} detail={t('profileHint')} />
              <Row icon="document-lock" tone="neutral" label={t('records')} detail={t('recordsHint')} />
            </Panel>
            {isClear && <IdentityCheck check={identity} onSubmit={submit} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
