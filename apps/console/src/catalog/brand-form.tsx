import { BrandInput, type StaffBrand } from '@hanjeong/contract';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useWrite } from '../kit/api.ts';
import { FormDialog } from '../kit/form-dialog.tsx';
import { say } from '../kit/language.ts';
import { PhotoInput } from '../kit/photo-input.tsx';
import { BRAND_RULES, errorsOf, orNull } from './validate.ts';

const bodyOf = ({ nameKo, nameEn, logos }: { nameKo: string; nameEn: string; logos: string[] }) => ({
  nameKo: orNull(nameKo),
  nameEn: orNull(nameEn),
  logoUrl: logos[0] ?? null,
});

export function BrandForm({ brand, onClose }: { brand?: StaffBrand; onClose: () => void }) {
  const form = useForm({
    initialValues: {
      nameKo: brand?.nameKo ?? '',
      nameEn: brand?.nameEn ?? '',
      logos: brand?.logoUrl ? [brand.logoUrl] : [],
    },
    validate: (values) => errorsOf(BrandInput, bodyOf(values), BRAND_RULES),
  });
  const add = useWrite('POST /staff/brands', { refetches: ['GET /staff/brands'], onSuccess: onClose });
  const change = useWrite('PUT /staff/brands/:id', {
    refetches: ['GET /staff/brands', 'GET /staff/products'],
    onSuccess: onClose,
  });
  const save = form.onSubmit((values) =>
    brand
      ? change.mutate({ params: { id: brand.id }, body: bodyOf(values) })
      : add.mutate({ body: bodyOf(values) }),
  );
  return (
    <FormDialog
      title={brand ? say('브랜드 수정', 'Edit brand') : say('브랜드 추가', 'Add brand')}
      isDirty={form.isDirty()}
      busy={add.isPending || change.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      <TextInput label={say('한글명', 'Korean name')} {...form.getInputProps('nameKo')} />
      <TextInput label={say('영문명', 'English name')} {...form.getInputProps('nameEn')} />
      <PhotoInput
        label={say('로고', 'Logo')}
        max={1}
        value={form.values.logos}
        onChange={(urls) => form.setFieldValue('logos', urls)}
      />
    </FormDialog>
  );
}
