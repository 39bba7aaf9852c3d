import type { Brand } from '@hanjeong/contract';
import { StyleSheet, View } from 'react-native';
import { Photo, Rail, Row, Text, Touchable, useColours } from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useAppNavigation } from '../../services/navigation';

/** A brand without a logo shows its first letter. */
export function BrandLogo({ brand, size }: { brand: Brand; size: number }) {
  const format = useFormat();
  const colours = useColours();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: colours.divider,
    backgroundColor: colours.inset,
  };
  return (
    <View aria-hidden style={[styles.logo, disc]}>
      {brand.logoUrl ? (
        <Photo url={brand.logoUrl} width={size} fit="contain" />
      ) : (
        <Text variant="section" colour="secondary">
          {[...format.name(brand)][0]}
        </Text>
      )}
    </View>
  );
}

/** The name in the language that the reader is not using, if the brand has both. */
export const otherNameOf = ({ nameKo, nameEn }: Brand, shown: string): string | undefined =>
  [nameKo, nameEn].find((name) => name && name !== shown) ?? undefined;

export function BrandRow({ brand, value }: { brand: Brand; value?: string }) {
  const navigation = useAppNavigation();
  const name = useFormat().name(brand);
  return (
    <Row
      leading={<BrandLogo brand={brand} size={44} />}
      label={name}
      detail={otherNameOf(brand, name)}
      value={value}
      onPress={() => navigation.push('Brand', { brandId: brand.id })}
    />
  );
}

const TILE_WIDTH = 70;

export function BrandRail({ brands }: { brands: Brand[] }) {
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Rail>
      {brands.map((brand) => (
        <Touchable
          key={brand.id}
          aria-label={format.name(brand)}
          style={styles.tile}
          onPress={() => navigation.push('Brand', { brandId: brand.id })}
        >
          <BrandLogo brand={brand} size={56} />
          <Text variant="caption" align="center" numberOfLines={2} confined within={TILE_WIDTH}>
            {format.name(brand)}
          </Text>
        </Touchable>
      ))}
    </Rail>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1 },
  tile: { width: TILE_WIDTH, alignItems: 'center', gap: SPACE.xs },
});
