import type { ReleaseEvent } from '@hanjeong/contract';
import { isOver } from '@hanjeong/rules';
import {
  Badge,
  Band,
  Card,
  Column,
  Divider,
  Inline,
  Notice,
  Photo,
  Text,
  useAppWidth,
} from '../../components/kit';
import { AlertToggle } from '../../components/releases/alert-toggle';
import { FollowBrandButton } from '../../components/releases/follow-brand-button';
import { ReleaseBadges } from '../../components/releases/release-badges';
import { ReleaseStatus } from '../../components/releases/release-status';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useReleaseText } from '../../locales/releases';
import { useNow } from '../../services/server-time';

const PHOTO_SHAPE = 0.62;

function StatusCard({ release }: { release: ReleaseEvent }) {
  const t = useReleaseText();
  const part = useReleasePartText();
  const format = useFormat();
  const now = useNow();
  const { alertCount, drawType } = release;
  if (release.status === 'cancelled')
    return <Notice tone="danger" title={part('cancelled')} text={t('cancelledText')} />;
  return (
    <Card>
      <Inline wrap justify="space-between">
        <ReleaseStatus release={release} variant="section" />
        {alertCount > 0 && (
          <Text variant="caption" colour="secondary" figures>
            {part('alerts', { count: alertCount, number: format.number(alertCount) })}
          </Text>
        )}
      </Inline>
      {!isOver(release, now) && (
        <>
          <Divider />
          <Inline gap="m">
            <Column grow>
              <Text variant="cardTitle">{t('notify')}</Text>
              <Text variant="caption" colour="secondary">
                {t(drawType === 'raffle' ? 'notifyRaffleHint' : 'notifyHint')}
              </Text>
            </Column>
            <AlertToggle release={release} />
          </Inline>
        </>
      )}
    </Card>
  );
}

export function ReleaseSummary({ release }: { release: ReleaseEvent }) {
  const t = useReleaseText();
  const format = useFormat();
  const width = useAppWidth();
  const { product } = release;
  return (
    <>
      <Photo url={product.imageUrl} width={width} height={Math.round(width * PHOTO_SHAPE)} fit="contain" />
      <Band>
        <Inline wrap justify="space-between">
          <Text variant="button" numberOfLines={1}>
            {format.name(product.brand)}
          </Text>
          <FollowBrandButton brandId={product.brand.id} />
        </Inline>
        <Column gap="s">
          <Text variant="productName" role="heading">
            {format.name(product)}
          </Text>
          <Inline gap="xs" wrap>
            <ReleaseBadges release={release} />
            {release.collaboration && <Badge label={t('collaboration')} />}
            <Text variant="caption" colour="secondary" selectable>
              {product.modelNumber}
            </Text>
          </Inline>
        </Column>
        <StatusCard release={release} />
      </Band>
    </>
  );
}
