import type { ReleaseEvent } from '@hanjeong/contract';
import { changePercent } from '@hanjeong/rules';
import { Band, Button, ChangeBadge, Figure, Inline, Text } from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';

export function ReleaseMarket({ release }: { release: ReleaseEvent }) {
  const t = useReleaseText();
  const format = useFormat();
  const openProduct = useOpenProduct();
  const { product, releasePrice, lowestAsk, highestBid } = release;
  return (
    <Band title={t('market')}>
      <Figure label={t('releasePrice')} value={format.won(releasePrice)} />
      <Figure label={t('lowestAsk')} value={format.won(lowestAsk)} />
      <Figure label={t('highestBid')} value={format.won(highestBid)} />
      {releasePrice && lowestAsk ? (
        <Inline justify="space-between">
          <Text colour="secondary">{t('premium')}</Text>
          <ChangeBadge percent={changePercent(releasePrice, lowestAsk)} />
        </Inline>
      ) : null}
      <Button label={t('seeProduct')} tone="neutral" compact onPress={() => openProduct(product)} />
    </Band>
  );
}
