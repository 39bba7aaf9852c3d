import { ProductInput, type StaffProduct } from '@hanjeong/contract';
import {
  CATEGORIES,
  CATEGORY_FACTS,
  CATEGORY_NAMES,
  CATEGORY_SIZE_RUNS,
  FACT_KEYS,
  FACT_NAMES,
  PRODUCT_LIMITS,
  SIZE_RUN_NAMES,
  SIZE_RUNS,
} from '@hanjeong/rules';
import { Button, Group, NativeSelect, NumberInput, SimpleGrid, TagsInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { showSuccess, useWrite } from '../kit/api.ts';
import { FormDialog } from '../kit/form-dialog.tsx';
import { language, say } from '../kit/language.ts';
import { PhotoInput } from '../kit/photo-input.tsx';
import { BrandSelect } from './brand-select.tsx';
import { errorsOf, orNull, PRODUCT_RULES } from './validate.ts';

const valuesOf = (product?: StaffProduct) => ({
  brands: product ? [product.brand] : [],
  collaborators: product?.collaborators ?? [],
  nameKo: product?.nameKo ?? '',
  nameEn: product?.nameEn ?? '',
  aliases: product?.aliases ?? [],
  modelNumbers: product?.modelNumbers ?? [],
  category: product?.category ?? 'sneakers',
  releasePrice: product?.releasePrice ?? '',
  releaseDate: product?.releaseDate ?? '',
  imageUrls: product?.imageUrls ?? [],
  sizes: product?.sizes ?? [],
  facts: Object.fromEntries(FACT_KEYS.map((key) => [key, product?.facts[key] ?? ''])),
});

const bodyOf = ({ brands, collaborators, ...values }: ReturnType<typeof valuesOf>) => ({
  ...values,
  brandId: brands[0]?.id ?? '',
  collaboratorIds: collaborators.map(({ id }) => id),
  nameKo: orNull(values.nameKo),
  nameEn: orNull(values.nameEn),
  releasePrice: values.releasePrice === '' ? null : Number(values.releasePrice),
  releaseDate: orNull(values.releaseDate),
  facts: Object.fromEntries(Object.entries(values.facts).filter(([, value]) => value.trim())),
});

export function ProductForm({ product, onClose }: { product?: StaffProduct; onClose: () => void }) {
  const form = useForm({
    initialValues: valuesOf(product),
    validate: (values) => errorsOf(ProductInput, bodyOf(values), PRODUCT_RULES),
  });
  function onSuccess() {
    showSuccess(say('상품을 저장했습니다.', 'Product saved.'));
    onClose();
  }
  const add = useWrite('POST /staff/products', { refetches: ['GET /staff/products'], onSuccess });
  const change = useWrite('PUT /staff/products/:id', { refetches: ['GET /staff/products'], onSuccess });
  const save = form.onSubmit((values) =>
    product
      ? change.mutate({ params: { id: product.id }, body: bodyOf(values) })
      : add.mutate({ body: bodyOf(values) }),
  );
  const { category, brands, collaborators, imageUrls } = form.values;
  const facts = new Set([...CATEGORY_FACTS[category], ...FACT_KEYS.filter((key) => product?.facts[key])]);
  const pressEnter = say('입력 후 Enter', 'Type, then Enter');
  return (
    <FormDialog
      size="xl"
      title={product ? say('상품 수정', 'Edit product') : say('상품 추가', 'Add product')}
      isDirty={form.isDirty()}
      busy={add.isPending || change.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput label={say('한글명', 'Korean name')} {...form.getInputProps('nameKo')} />
        <TextInput label={say('영문명', 'English name')} {...form.getInputProps('nameEn')} />
        <BrandSelect
          withAsterisk
          label={say('브랜드', 'Brand')}
          max={1}
          value={brands}
          error={form.errors.brandId}
          onChange={(chosen) => form.setFieldValue('brands', chosen)}
        />
        <BrandSelect
          label={say('협업 브랜드', 'Collaborators')}
          max={PRODUCT_LIMITS.collaborators}
          value={collaborators}
          onChange={(chosen) => form.setFieldValue('collaborators', chosen)}
        />
        <NativeSelect
          label={say('카테고리', 'Category')}
          data={CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value][language] }))}
          {...form.getInputProps('category')}
        />
        <TagsInput
          label={say('모델번호', 'Model numbers')}
          placeholder={pressEnter}
          {...form.getInputProps('modelNumbers')}
        />
        <NumberInput
          label={say('발매가 (원)', 'Release price (won)')}
          hideControls
          allowDecimal={false}
          allowNegative={false}
          thousandSeparator
          {...form.getInputProps('releasePrice')}
        />
        <TextInput type="date" label={say('발매일', 'Release date')} {...form.getInputProps('releaseDate')} />
        {[...facts].map((key) => (
          <TextInput key={key} label={FACT_NAMES[key][language]} {...form.getInputProps(`facts.${key}`)} />
        ))}
        <TagsInput
          label={say('별칭', 'Aliases')}
          placeholder={pressEnter}
          {...form.getInputProps('aliases')}
        />
      </SimpleGrid>
      <TagsInput
        withAsterisk
        label={say('사이즈', 'Sizes')}
        placeholder={pressEnter}
        {...form.getInputProps('sizes')}
      />
      <Group gap="xs">
        {CATEGORY_SIZE_RUNS[category].map((run) => (
          <Button
            key={run}
            size="xs"
            variant="default"
            onClick={() => form.setFieldValue('sizes', SIZE_RUNS[run])}
          >
            {SIZE_RUN_NAMES[run][language]}
          </Button>
        ))}
      </Group>
      <PhotoInput
        label={say('사진', 'Photos')}
        max={PRODUCT_LIMITS.photos}
        value={imageUrls}
        onChange={(urls) => form.setFieldValue('imageUrls', urls)}
      />
    </FormDialog>
  );
}
