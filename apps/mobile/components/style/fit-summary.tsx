import { FIT_NAMES, FITS } from '@hanjeong/rules';
import { useFormat } from '../../locales/format';
import { useStyleText } from '../../locales/style';
import { useRead } from '../../services/api';
import { Card, Column, Inline, ProgressBar, Text } from '../kit';

/** How verified buyers found a product's sizes. Nothing shows until one has said. */
export function FitSummary({ productId }: { productId: string }) {
  const t = useStyleText();
  const { language } = useFormat();
  const { data } = useRead('GET /products/:id/fit', { params: { id: productId } });
  const count = data ? data.small + data.true + data.large : 0;
  if (!data || count === 0) return null;
  return (
    <Card gap="s">
      <Inline justify="space-between" wrap>
        <Text variant="cardTitle">{t('fitTitle')}</Text>
        <Text variant="caption" colour="secondary">
          {t('fitCount', { count })}
        </Text>
      </Inline>
      <Inline align="flex-start">
        {FITS.map((fit) => (
          <Column key={fit} gap="xs" grow>
            <ProgressBar fraction={data[fit] / count} label={FIT_NAMES[fit][language]} />
            <Text
              variant="caption"
              colour="secondary"
              figures
            >{`${FIT_NAMES[fit][language]} ${data[fit]}`}</Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
