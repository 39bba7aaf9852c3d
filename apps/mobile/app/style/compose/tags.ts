import type { PostTag, ProductBrief } from '@hanjeong/contract';
import { MAX_POST_PRODUCTS } from '@hanjeong/rules';

/** A photo being edited. `name` identifies it wherever it is moved. */
export interface EditedPhoto {
  name: string;
  uri: string | undefined;
  width: number;
  height: number;
}

export interface EditedTag {
  product: ProductBrief;
  pin: { photoName: string; x: number; y: number } | null;
  purchase: PostTag['purchase'];
}

export const withProduct = (tags: EditedTag[], product: ProductBrief): EditedTag[] =>
  tags.length >= MAX_POST_PRODUCTS || tags.some((tag) => tag.product.id === product.id)
    ? tags
    : [...tags, { product, pin: null, purchase: null }];

/** -1 when the tag has no pin, or its photo was removed. */
export const pinnedPhotoIndex = ({ pin }: EditedTag, photos: { name: string }[]): number =>
  photos.findIndex(({ name }) => name === pin?.photoName);

export function taggingOf(tags: EditedTag[], photos: { name: string }[]) {
  return {
    productIds: tags.map(({ product }) => product.id),
    tagDetails: tags.map((tag) => {
      const photo = pinnedPhotoIndex(tag, photos);
      const pin = tag.pin && photo >= 0 ? { photo, x: tag.pin.x, y: tag.pin.y } : null;
      return { productId: tag.product.id, pin, purchase: tag.purchase };
    }),
  };
}
