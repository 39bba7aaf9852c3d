import type { ListingCard, ProductBrief } from '@hanjeong/contract';
import { View } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';
import {
  Column,
  FastBadge,
  Inline,
  Photo,
  Rail,
  Skeleton,
  Text,
  themedStyles,
  Touchable,
  useAppWidth,
} from '../kit';
import { useOpenProduct } from './open-product';

const RAIL_CARD_WIDTH = 140;
const PADDING = 10;

/** The width of a card in a two-column grid. */
export const useGridCardWidth = (): number => Math.floor((useAppWidth() - GUTTER * 2 - SPACE.m) / 2);

/** What a list is about, and so which price its cards show. */
export type Featured = 'ask' | 'fast' | 'bid' | 'saving';

function CardPrice({
  product,
  featured,
  width,
}: {
  product: ListingCard;
  featured: Featured;
  width: number;
}) {
  const common = useCommonText();
  const t = useProductsText();
  const format = useFormat();
  const { lowestAsk, fastAsk, highestBid, releasePrice } = product;
  const price = { ask: lowestAsk, saving: lowestAsk, fast: fastAsk, bid: highestBid }[featured];
  const saving =
    featured === 'saving' && price && releasePrice ? Math.floor(100 - (price * 100) / releasePrice) : 0;
  const [priced, unpriced] =
    featured === 'bid' ? [t('highestBid'), t('noBid')] : [common('buyNowPrice'), common('noAsk')];
  return (
    <Column>
      <Text variant="button" figures confined within={width}>
        {format.won(price)}
      </Text>
      <Inline gap="xs" justify="space-between" wrap style={useStyles().underPrice}>
        <Text variant="caption" colour={saving > 0 ? 'green' : 'secondary'}>
          {saving > 0 ? t('underRelease', { percent: saving }) : price === null ? unpriced : priced}
        </Text>
        {featured !== 'bid' && saving <= 0 && price !== null && price === fastAsk && <FastBadge />}
      </Inline>
    </Column>
  );
}

interface ProductCardProps {
  /** A brief shows no price. */
  product: ListingCard | ProductBrief;
  width: number;
  featured?: Featured;
}

export function ProductCard({ product, width, featured = 'ask' }: ProductCardProps) {
  const styles = useStyles();
  const format = useFormat();
  const wordsWidth = width - 2 * (PADDING + 1);
  const open = useOpenProduct();
  return (
    <Touchable onPress={() => open(product)} style={[styles.card, { width }]}>
      <Photo url={product.imageUrl} width={width - 2} fit="contain" />
      <View style={styles.words}>
        <Column>
          <Text variant="caption" colour="secondary" numberOfLines={1}>
            {format.name(product.brand)}
          </Text>
          <Text
            variant={width > RAIL_CARD_WIDTH ? 'cardTitle' : 'chip'}
            numberOfLines={2}
            confined
            within={wordsWidth}
          >
            {format.name(product)}
          </Text>
        </Column>
        {'lowestAsk' in product && <CardPrice product={product} featured={featured} width={wordsWidth} />}
      </View>
    </Touchable>
  );
}

export function ProductRail({
  products,
  featured,
}: {
  products: (ListingCard | ProductBrief)[];
  featured?: Featured;
}) {
  return (
    <Rail gap="m">
      {products.map((product) => (
        <ProductCard key={product.id} product={product} width={RAIL_CARD_WIDTH} featured={featured} />
      ))}
    </Rail>
  );
}

export function GridSkeleton() {
  const common = useCommonText();
  const width = useGridCardWidth();
  return (
    <Inline gap="m" wrap justify="center" role="progressbar" aria-label={common('loading')}>
      {Array.from({ length: 4 }, (_, index) => (
        <Column key={index} gap="s" style={{ width, paddingVertical: SPACE.s }}>
          <Skeleton height={width} />
          <Skeleton width="85%" />
          <Skeleton width="45%" />
        </Column>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexGrow: 1,
    backgroundColor: colours.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.divider,
    overflow: 'hidden',
  },
  words: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.s, padding: PADDING },
  underPrice: { minHeight: 19, rowGap: 0 },
}));
