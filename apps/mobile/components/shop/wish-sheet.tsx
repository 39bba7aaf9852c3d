import type { ProductBrief, Wish } from '@hanjeong/contract';
import { PRODUCT_LIMITS } from '@hanjeong/rules';
import { useState } from 'react';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';
import { useRead, useWrite } from '../../services/api';
import { toast } from '../../services/toast';
import { useMySize } from '../../stores/my-size';
import { useUserId } from '../../stores/session';
import { Button, Chip, Chips, Column, Inline, Notice, ProductLine, Text, WonField } from '../kit';
import { Sheet } from '../kit/sheet';
import { usePriceProblem } from '../trading/price-problem';

/** The user's wishes for one product, newest first. */
export function useProductWishes(productId: string): Wish[] {
  const enabled = useUserId() !== null;
  const { data } = useRead(
    'GET /me/wishes',
    { query: { productId, limit: PRODUCT_LIMITS.sizes } },
    { enabled },
  );
  return (enabled && data?.items) || [];
}

interface WishSheetProps {
  product: ProductBrief;
  sizes: string[];
  /** Null is any size. Left out, it starts on an existing wish, or else on the saved size. */
  size?: string | null;
  onClose: () => void;
}

export function WishSheet({ product, sizes, size: given, onClose }: WishSheetProps) {
  const common = useCommonText();
  const t = useProductsText();
  const format = useFormat();
  const wishes = useProductWishes(product.id);
  const mySize = useMySize(product.category, sizes);
  // Both stay undefined until touched, so that they follow the wishes when those load late.
  const [picked, setPicked] = useState(sizes.length > 1 ? given : undefined);
  const [typedTarget, setTypedTarget] = useState<number | null>();
  const [tried, setTried] = useState(false);

  const suggested = wishes[0] ? wishes[0].size : (mySize ?? null);
  const size = picked === undefined ? suggested : picked;
  const wishFor = (wanted: string | null) => wishes.find((wish) => wish.size === wanted);
  const existing = wishFor(size);
  const targetPrice = typedTarget === undefined ? (existing?.targetPrice ?? null) : typedTarget;
  const problem = usePriceProblem(targetPrice);

  const closeWith = (message: 'wishSaved' | 'wishRemoved') => ({
    refetches: ['GET /me/wishes' as const],
    onSuccess() {
      onClose();
      toast.success(t(message));
    },
    // The failure shows beside the buttons.
    onError: () => undefined,
  });
  const save = useWrite('PUT /me/wishes', closeWith('wishSaved'));
  const remove = useWrite('DELETE /me/wishes/:id', closeWith('wishRemoved'));
  const failure = save.error ?? remove.error;

  function submit() {
    setTried(true);
    if (!problem) save.mutate({ body: { productId: product.id, size, targetPrice } });
  }

  return (
    <Sheet
      title={t(existing ? 'editWish' : 'addWish')}
      onClose={onClose}
      isDirty={targetPrice !== null && targetPrice !== existing?.targetPrice}
      footer={
        <>
          {failure && <Notice tone="danger" text={format.error(failure)} />}
          <Inline>
            {existing && (
              <Button
                label={t('removeWish')}
                tone="neutral"
                grow
                busy={remove.isPending}
                onPress={() => remove.mutate({ params: { id: existing.id } })}
              />
            )}
            <Button label={common('save')} grow busy={save.isPending} onPress={submit} />
          </Inline>
        </>
      }
    >
      <ProductLine product={product} photoSize={56} />
      {sizes.length > 1 && (
        <Column>
          <Text variant="cardTitle">{t('size')}</Text>
          <Chips columns={4}>
            {[null, ...sizes].map((option) => {
              const label = option ?? t('anySize');
              return (
                <Chip
                  key={label}
                  label={label}
                  aria-label={wishFor(option) ? t('wishedSize', { size: label }) : label}
                  icon={wishFor(option) && 'heart'}
                  chosen={option === size}
                  onPress={() => setPicked(option)}
                />
              );
            })}
          </Chips>
        </Column>
      )}
      <WonField
        label={t('target')}
        hint={t('targetHint')}
        value={targetPrice}
        onChange={setTypedTarget}
        onSubmitEditing={submit}
        error={tried ? problem : null}
      />
    </Sheet>
  );
}
