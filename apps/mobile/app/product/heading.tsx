import type { ProductBrief } from '@hanjeong/contract';
import { StyleSheet } from 'react-native';
import { Column, Icon, Inline, Text, Touchable } from '../../components/kit';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useAppNavigation } from '../../services/navigation';

export function Heading({ product }: { product: ProductBrief }) {
  const format = useFormat();
  const navigation = useAppNavigation();
  const name = format.name(product);
  const otherName = [product.nameKo, product.nameEn].find((other) => other && other !== name);
  return (
    <Column>
      <Inline>
        <Touchable
          role="link"
          onPress={() => navigation.push('Brand', { brandId: product.brand.id })}
          style={styles.brand}
        >
          <Text variant="cardTitle" weight="bold" numberOfLines={1} style={styles.brandName}>
            {format.name(product.brand)}
          </Text>
          <Icon name="chevron-forward" size={14} colour="secondary" />
        </Touchable>
      </Inline>
      <Column gap="xs">
        <Text variant="productName" role="heading" selectable>
          {name}
        </Text>
        {otherName ? <Text colour="secondary">{otherName}</Text> : null}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginTop: -SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  brandName: { flexShrink: 1 },
});
