import type { ProductBrief } from '@hanjeong/contract';
import { useAppNavigation } from '../../../services/navigation';
import { rememberBrief } from '../../../stores/product-briefs';

export function useOpenProduct() {
  const navigation = useAppNavigation();
  return (product: ProductBrief) => {
    rememberBrief(product);
    navigation.push('Product', { productId: product.id });
  };
}
