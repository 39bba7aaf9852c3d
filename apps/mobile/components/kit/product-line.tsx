import type { ProductBrief } from '@hanjeong/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { Touchable } from './button';
import { Column } from './layout';
import { Photo } from './photo';
import { Text } from './text';

interface ProductLineProps {
  product: ProductBrief;
  /** The line under the name, such as the size. */
  detail?: string;
  photoSize?: number;
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** A product's photo, brand and name in a row. */
export function ProductLine({
  product,
  detail,
  photoSize = 64,
  trailing,
  onPress,
  children,
}: ProductLineProps) {
  const format = useFormat();
  const Wrapper = onPress ? Touchable : View;
  return (
    <View style={styles.line}>
      <Wrapper onPress={onPress} style={[styles.line, styles.fill]}>
        <Photo url={product.imageUrl} width={photoSize} radius={RADIUS.field} fit="contain" />
        <Column grow style={styles.words}>
          <Text variant="caption" colour="secondary" numberOfLines={1} confined>
            {format.name(product.brand)}
          </Text>
          <Text variant="cardTitle" numberOfLines={2} confined>
            {format.name(product)}
          </Text>
          {detail ? (
            <Text colour="secondary" figures confined>
              {detail}
            </Text>
          ) : null}
          {children}
        </Column>
      </Wrapper>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  fill: { flex: 1 },
  words: { gap: 2 },
});
