import { useProductsText } from '../../locales/products';
import { useRead } from '../../services/api';
import { Band } from '../kit';
import { ProductRail } from './product-card';

/** A band each for other colourways and similar products. It shows nothing until it has some. */
export function RelatedProducts({ productId }: { productId: string }) {
  const t = useProductsText();
  const { data } = useRead('GET /products/:id/related', { params: { id: productId } });
  return (['colourways', 'related'] as const).map((list) =>
    data?.[list].length ? (
      <Band key={list} title={t(list)} bleed>
        <ProductRail products={data[list]} />
      </Band>
    ) : null,
  );
}
