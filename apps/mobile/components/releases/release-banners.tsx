import type { ReleaseEvent } from '@hanjeong/contract';
import { MINUTE } from '@hanjeong/rules';
import { GUTTER, RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleasePartText } from '../../locales/release-parts';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../stores/connection';
import {
  Band,
  Column,
  Inline,
  Navy,
  Photo,
  Rail,
  Skeleton,
  Text,
  themedStyles,
  Touchable,
  useAppWidth,
} from '../kit';
import { ReleaseBadges } from './release-badges';
import { ReleaseStatus } from './release-status';
import { startInKorea } from './release-time';

const HEIGHT = 156;
/** How much of the next banner shows, to say that the row scrolls. */
const PEEK = 20;

function Banner({ release, width }: { release: ReleaseEvent; width: number }) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={[styles.banner, { width }]}
      onPress={() => navigation.navigate('Release', { releaseId: release.id })}
    >
      <Column gap="xs" grow>
        <Inline gap="xs" wrap>
          <ReleaseBadges release={release} />
        </Inline>
        <Text variant="button" numberOfLines={2} confined>
          {format.name(release.product)}
        </Text>
        <Column>
          <Text variant="caption" colour="secondary" numberOfLines={1}>
            {release.retailerName}
          </Text>
          <Text variant="caption" colour="secondary" figures>
            {startInKorea(format, release)}
          </Text>
        </Column>
        <ReleaseStatus release={release} />
      </Column>
      <Photo
        url={release.product.imageUrl}
        width={Math.round(width * 0.33)}
        radius={RADIUS.card}
        fit="contain"
      />
    </Touchable>
  );
}

/** Home's band of coming releases, or nothing if there are none. */
export function ReleaseBanners() {
  const t = useReleasePartText();
  const navigation = useAppNavigation();
  const fullWidth = useAppWidth() - 2 * GUTTER;
  const { data, isPending } = useRead('GET /release-banners', {}, { refetchInterval: 5 * MINUTE });
  const isLoading = useOnline() && isPending;
  const releases = data?.items ?? [];
  if (!isLoading && releases.length === 0) return null;
  return (
    <Band bleed title={t('upcoming')} onSeeAll={() => navigation.navigate('Tabs', { screen: 'Releases' })}>
      <Rail>
        {isLoading && <Skeleton width={fullWidth} height={HEIGHT} />}
        <Navy>
          {releases.map((release) => (
            <Banner
              key={release.id}
              release={release}
              width={releases.length > 1 ? fullWidth - PEEK : fullWidth}
            />
          ))}
        </Navy>
      </Rail>
    </Band>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.page,
  },
}));
