import type { ReleaseEvent } from '@hanjeong/contract';
import {
  canMarkRaffle,
  RAFFLE_OUTCOMES,
  suggestedAsk,
  suggestedBid,
  type RaffleOutcome,
} from '@hanjeong/rules';
import { Band, Button, Chip, Chips, Text } from '../../components/kit';
import { showEverywhere } from '../../components/releases/release-cache';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useReleaseText } from '../../locales/releases';
import { useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { pushGateway } from '../../services/push-gateway';
import { useNow } from '../../services/server-time';
import { useOnline } from '../../stores/connection';
import { useUserId } from '../../stores/session';

/** After a loss it offers a bid, and after a win an ask, with a price filled in. */
function Offer({ release, won }: { release: ReleaseEvent; won: boolean }) {
  const t = useReleaseText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const price = won ? suggestedAsk(release) : suggestedBid(release);
  const order = { productId: release.productId, price: price?.toString() };
  return (
    <>
      <Text>{t(won ? 'wonText' : 'lostText')}</Text>
      <Button
        label={t(won ? 'placeAsk' : 'placeBid')}
        detail={price === null ? undefined : format.won(price)}
        tone={won ? 'green' : 'orange'}
        kind="tinted"
        disabled={!online}
        onPress={() =>
          won
            ? navigation.navigate('Sell', { ...order, mode: 'ask' })
            : navigation.navigate('Buy', { ...order, mode: 'bid' })
        }
      />
    </>
  );
}

export function RaffleEntry({ release }: { release: ReleaseEvent }) {
  const t = useReleaseText();
  const part = useReleasePartText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const now = useNow();
  const mark = useWrite('PUT /releases/:id/outcome', {
    async onSuccess(marked) {
      const turnedAlertOn = marked.alert && !release.alert;
      showEverywhere(marked);
      if (turnedAlertOn) await pushGateway.register();
      void pushGateway.reconcile();
    },
  });
  if (!canMarkRaffle(release, now)) return null;
  const outcome = mark.isPending ? mark.variables.body.outcome : release.outcome;

  function choose(chosen: RaffleOutcome) {
    if (isGuest) return navigation.navigate('SignIn');
    if (!mark.isPending)
      mark.mutate({ params: { id: release.id }, body: { outcome: chosen === outcome ? null : chosen } });
  }

  return (
    <Band title={t('myEntry')} hint={t('myEntryHint')}>
      <Chips columns={3}>
        {RAFFLE_OUTCOMES.map((one) => (
          <Chip key={one} label={part(one)} chosen={one === outcome} onPress={() => choose(one)} />
        ))}
      </Chips>
      {(outcome === 'won' || outcome === 'lost') && <Offer release={release} won={outcome === 'won'} />}
    </Band>
  );
}
