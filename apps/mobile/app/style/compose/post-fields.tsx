import type { ProductBrief } from '@hanjeong/contract';
import { cleanText, MAX_CAPTION_LENGTH, MAX_POST_PRODUCTS, visibleLength } from '@hanjeong/rules';
import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  ErrorState,
  Field,
  IconButton,
  Inline,
  ProductLine,
  SkeletonRows,
  Text,
  TextButton,
} from '../../../components/kit';
import { Sheet } from '../../../components/kit/sheet';
import { ProductPicker } from '../../../components/shop/product-picker';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useComposeText } from '../../../locales/style-compose';
import { usePages } from '../../../services/api';
import { PurchaseMarks } from '../post/tag-row';
import { TagSheet } from './tag-sheet';
import { pinnedPhotoIndex, withProduct, type EditedPhoto, type EditedTag } from './tags';

export const isCaptionTooLong = (caption: string): boolean =>
  visibleLength(cleanText(caption)) > MAX_CAPTION_LENGTH;

export function CountedHeading({ title, count, max }: { title: string; count: number; max: number }) {
  return (
    <Inline>
      <Text variant="cardTitle" role="heading" grow>
        {title}
      </Text>
      <Text variant="caption" colour="secondary" figures>{`${count}/${max}`}</Text>
    </Inline>
  );
}

function PurchasesSheet({
  onPick,
  onClose,
}: {
  onPick: (product: ProductBrief) => void;
  onClose: () => void;
}) {
  const t = useComposeText();
  const common = useCommonText();
  const { items, error, isPending, hasNextPage, loadMore, refetch } = usePages('GET /style/purchases', {});
  return (
    <Sheet title={t('myPurchases')} onClose={onClose}>
      {items.map(({ id, product, size }) => (
        <ProductLine key={id} product={product} detail={size} onPress={() => onPick(product)} />
      ))}
      {isPending && <SkeletonRows count={2} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isPending && !error && items.length === 0 && <Text colour="secondary">{t('noPurchases')}</Text>}
      {hasNextPage && <TextButton label={common('seeAll')} onPress={loadMore} />}
    </Sheet>
  );
}

interface PostFieldsProps {
  caption: string;
  tags: EditedTag[];
  photos: EditedPhoto[];
  locked: boolean;
  onChange: (change: { caption: string } | { tags: EditedTag[] }) => void;
}

/** The caption and the tags, for a new post and for editing one. */
export function PostFields({ caption, tags, photos, locked, onChange }: PostFieldsProps) {
  const t = useComposeText();
  const style = useStyleText();
  const format = useFormat();
  const [source, setSource] = useState<'search' | 'purchases' | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = tags.find(({ product }) => product.id === openedId);
  const cannotAdd = locked || tags.length >= MAX_POST_PRODUCTS;
  const add = (product: ProductBrief) => {
    onChange({ tags: withProduct(tags, product) });
    setSource(null);
  };

  return (
    <>
      <Field
        label={t('caption')}
        placeholder={t('captionPrompt')}
        multiline
        readOnly={locked}
        value={caption}
        onChangeText={(typed) => onChange({ caption: typed })}
        error={isCaptionTooLong(caption) ? style('tooLong', { count: MAX_CAPTION_LENGTH }) : null}
        counter={`${visibleLength(cleanText(caption))}/${MAX_CAPTION_LENGTH}`}
      />
      <Column gap="s">
        <CountedHeading title={t('tags')} count={tags.length} max={MAX_POST_PRODUCTS} />
        {tags.map((tag) => (
          <Card key={tag.product.id}>
            <ProductLine
              product={tag.product}
              photoSize={48}
              onPress={locked ? undefined : () => setOpenedId(tag.product.id)}
              trailing={
                <IconButton
                  icon="close"
                  size={20}
                  label={t('removeTag', { product: format.name(tag.product) })}
                  disabled={locked}
                  onPress={() => onChange({ tags: tags.filter((other) => other !== tag) })}
                />
              }
            >
              {pinnedPhotoIndex(tag, photos) >= 0 ? (
                <Badge
                  label={t('pinned', { number: pinnedPhotoIndex(tag, photos) + 1 })}
                  tone="blue"
                  icon="pin"
                />
              ) : (
                <Text variant="caption" colour="green">
                  {t('tagOptionsHint')}
                </Text>
              )}
              {tag.purchase && <PurchaseMarks purchase={tag.purchase} />}
            </ProductLine>
          </Card>
        ))}
        <Inline align="stretch">
          <Button
            label={t('findProduct')}
            icon="search"
            kind="outlined"
            compact
            grow
            disabled={cannotAdd}
            onPress={() => setSource('search')}
          />
          <Button
            label={t('myPurchases')}
            icon="bag-check-outline"
            kind="outlined"
            compact
            grow
            disabled={cannotAdd}
            onPress={() => setSource('purchases')}
          />
        </Inline>
        <Text variant="caption" colour="secondary">
          {t('tagsHint')}
        </Text>
      </Column>
      {source === 'search' && (
        <ProductPicker title={t('findProduct')} onPick={add} onClose={() => setSource(null)} />
      )}
      {source === 'purchases' && <PurchasesSheet onPick={add} onClose={() => setSource(null)} />}
      {opened && (
        <TagSheet
          tag={opened}
          photos={photos}
          onChange={(changed) => onChange({ tags: tags.map((tag) => (tag === opened ? changed : tag)) })}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}
