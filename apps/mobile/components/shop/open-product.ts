import type { ProductBrief } from '@hanjeong/contract';
import { useAppNavigation } from '../../services/navigation';
import { rememberBrief } from '../../stores/product-briefs';

/** Opens a product with the photo and name that the caller already has. */
export function useOpenProduct(): (product: ProductBrief) => void {
  const navigation = useAppNavigation();
  return (product) => {
    rememberBrief(product);
    navigation.push('Product', { productId: product.id });
  };
}
