import type { ReleaseEvent } from '@hanjeong/contract';
import { changePercent } from '@hanjeong/rules';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, ChangeBadge, Column, Divider, Inline, ProductLine, Text } from '../../components/kit';
import { ReleaseLine } from '../../components/releases/release-line';
import { GUTTER, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { useAppNavigation } from '../../services/navigation';

/** One product's releases on one day, a line for each retailer. */
export function ReleaseCard({ releases }: { releases: [ReleaseEvent, ...ReleaseEvent[]] }) {
  const t = useReleaseText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [{ id, product, releasePrice, lowestAsk, collaboration }] = releases;
  return (
    <Card flush style={styles.card}>
      <Column style={styles.product}>
        <ProductLine
          product={product}
          photoSize={80}
          onPress={() => navigation.navigate('Release', { releaseId: id })}
        >
          <Inline gap="xs" wrap>
            {releasePrice !== null && (
              <Text variant="caption" colour="secondary" figures>
                {`${t('releasePrice')} ${format.won(releasePrice)}`}
              </Text>
            )}
            {collaboration && <Badge label={t('collaboration')} />}
          </Inline>
          {lowestAsk !== null && (
            <Inline gap="xs" wrap>
              <Text variant="chip" figures>{`${t('resale')} ${format.won(lowestAsk)}`}</Text>
              {releasePrice ? <ChangeBadge percent={changePercent(releasePrice, lowestAsk)} /> : null}
            </Inline>
          )}
        </ProductLine>
      </Column>
      {releases.map((release) => (
        <Fragment key={release.id}>
          <Divider />
          <ReleaseLine release={release} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginBottom: SPACE.m, paddingHorizontal: SPACE.m },
  product: { paddingVertical: SPACE.m },
});
