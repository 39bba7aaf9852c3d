import type { ProductBrief } from '@hanjeong/contract';
import { useState } from 'react';
import { useProductsText } from '../../locales/products';
import { useAppNavigation } from '../../services/navigation';
import { useUserId } from '../../stores/session';
import { IconButton } from '../kit';
import { useProductWishes, WishSheet } from './wish-sheet';

interface WishButtonProps {
  product: ProductBrief;
  sizes: string[];
  /** The size that the sheet starts on. */
  size?: string;
}

/** A heart that is filled while the product is wished for in any size. It opens the wish sheet. */
export function WishButton({ product, sizes, size }: WishButtonProps) {
  const t = useProductsText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const [open, setOpen] = useState(false);
  const isWished = useProductWishes(product.id).length > 0;
  return (
    <>
      <IconButton
        icon={isWished ? 'heart' : 'heart-outline'}
        colour={isWished ? 'danger' : 'text'}
        label={t(isWished ? 'editWish' : 'addWish')}
        onPress={() => (isGuest ? navigation.navigate('SignIn') : setOpen(true))}
      />
      {open && <WishSheet product={product} sizes={sizes} size={size} onClose={() => setOpen(false)} />}
    </>
  );
}
