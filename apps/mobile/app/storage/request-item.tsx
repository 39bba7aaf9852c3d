import { MAX_REQUEST_UNITS } from '@hanjeong/rules';
import {
  Card,
  Chip,
  Chips,
  IconButton,
  Inline,
  Loaded,
  ProductLine,
  SkeletonRows,
  Stepper,
  Text,
} from '../../components/kit';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { useRead } from '../../services/api';

/** How many of each size. */
export type Quantities = Record<string, number>;

interface RequestItemProps {
  productId: string;
  quantities: Quantities;
  onChange: (quantities: Quantities) => void;
  onRemove: () => void;
}

export function RequestItem({ productId, quantities, onChange, onRemove }: RequestItemProps) {
  const t = useStorageText();
  const sizeText = useSizeText();
  const format = useFormat();
  const query = useRead('GET /products/:id', { params: { id: productId } });
  return (
    <Card>
      <Loaded query={query} skeleton={<SkeletonRows count={1} />}>
        {(product) => (
          <>
            <ProductLine
              product={product}
              trailing={
                <IconButton
                  icon="close"
                  colour="secondary"
                  label={t('remove', { name: format.name(product) })}
                  onPress={onRemove}
                />
              }
            />
            <Text colour="secondary">{t('chooseSizes')}</Text>
            <Chips columns={4}>
              {product.sizes.map((size) => (
                <Chip
                  key={size}
                  label={size}
                  chosen={Boolean(quantities[size])}
                  onPress={() => onChange({ ...quantities, [size]: quantities[size] ? 0 : 1 })}
                />
              ))}
            </Chips>
            {product.sizes
              .filter((size) => quantities[size])
              .map((size) => (
                <Inline key={size}>
                  <Text variant="cardTitle" grow>
                    {sizeText(size)}
                  </Text>
                  <Stepper
                    label={size}
                    value={quantities[size] ?? 0}
                    min={0}
                    max={MAX_REQUEST_UNITS}
                    onChange={(count) => onChange({ ...quantities, [size]: count })}
                  />
                </Inline>
              ))}
          </>
        )}
      </Loaded>
    </Card>
  );
}
