import { isRefusal } from '@hanjeong/client';
import { isWebLink, MINUTE } from '@hanjeong/rules';
import { Linking } from 'react-native';
import { Button, IconButton, Loaded, Screen } from '../../components/kit';
import { ProductReleases } from '../../components/releases/product-releases';
import { startInKorea } from '../../components/releases/release-time';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { useRead } from '../../services/api';
import type { ScreenProps } from '../../services/navigation';
import { shareLink } from '../../services/share';
import { toast } from '../../services/toast';
import { useSeenWeeks } from '../../stores/seen-weeks';
import { RaffleEntry } from './raffle-entry';
import { ReleaseMarket } from './release-market';
import { ReleaseSchedule } from './release-schedule';
import { ReleaseSummary } from './release-summary';

function RetailerButton({ url }: { url: string }) {
  const t = useReleaseText();
  return (
    <Button
      role="link"
      icon="open-outline"
      label={t('openRetailer')}
      onPress={() => Linking.openURL(url).catch(() => toast.error(t('linkFailed')))}
    />
  );
}

export default function ReleaseScreen({ route }: ScreenProps<'Release'>) {
  const { releaseId } = route.params;
  const t = useReleaseText();
  const common = useCommonText();
  const format = useFormat();
  const { data, error, refetch } = useRead(
    'GET /releases/:id',
    { params: { id: releaseId } },
    { refetchInterval: MINUTE },
  );
  const seen = useSeenWeeks(({ weeks }) =>
    weeks.flatMap(({ items }) => items).find(({ id }) => id === releaseId),
  );
  const release = data ?? (isRefusal(error, 'not_found') ? undefined : seen);
  return (
    <Screen
      title={t('detail')}
      layout="bleed"
      onRefresh={refetch}
      actions={
        release && (
          <IconButton
            icon="share-outline"
            label={common('share')}
            onPress={() =>
              shareLink(
                `${format.name(release.product)} · ${startInKorea(format, release)}`,
                `/releases/${releaseId}`,
              )
            }
          />
        )
      }
      footer={release?.url && isWebLink(release.url) && <RetailerButton url={release.url} />}
    >
      <Loaded query={{ data: release, error, refetch }}>
        {(release) => (
          <>
            <ReleaseSummary release={release} />
            <RaffleEntry release={release} />
            <ReleaseSchedule release={release} />
            <ReleaseMarket release={release} />
            <ProductReleases productId={release.productId} exceptId={release.id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
