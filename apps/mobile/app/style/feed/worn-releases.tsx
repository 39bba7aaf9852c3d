import { Band, Column, Photo, Rail, Text, Touchable } from '../../../components/kit';
import { RADIUS } from '../../../constants/theme';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useRead } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';

const CARD_WIDTH = 96;

export function WornReleases() {
  const t = useStyleText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const items = useRead('GET /style/worn-releases', {}).data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Band title={t('wornReleases')} bleed>
      <Rail gap="m">
        {items.map(({ product, photo }) => (
          <Touchable
            key={product.id}
            aria-label={t('wornBy', { product: format.name(product) })}
            onPress={() => navigation.push('ProductPosts', { productId: product.id })}
          >
            <Column gap="xs" style={{ width: CARD_WIDTH }}>
              <Photo
                url={photo.url}
                colour={photo.colour}
                width={CARD_WIDTH}
                height={CARD_WIDTH * 1.15}
                radius={RADIUS.card}
              />
              <Text variant="caption" numberOfLines={2} confined within={CARD_WIDTH}>
                {format.name(product)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Rail>
    </Band>
  );
}
