import { BrandInput, type StaffBrand } from '@hanjeong/contract';
import { photoAtWidth } from '@hanjeong/rules';
import { Avatar, Button, Group, Modal, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { nameOf, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { PhotoInput } from '../kit/photo-input.tsx';
import { ExportButton, SearchField } from './toolbar.tsx';
import { errorsOf, orNull } from './validate.ts';

const bodyOf = ({ nameKo, nameEn, logos }: { nameKo: string; nameEn: string; logos: string[] }) => ({
  nameKo: orNull(nameKo),
  nameEn: orNull(nameEn),
  logoUrl: logos[0] ?? null,
});

function BrandForm({ brand, onSaved }: { brand?: StaffBrand; onSaved: () => void }) {
  const form = useForm({
    initialValues: {
      nameKo: brand?.nameKo ?? '',
      nameEn: brand?.nameEn ?? '',
      logos: brand?.logoUrl ? [brand.logoUrl] : [],
    },
    validate: (values) => errorsOf(BrandInput, bodyOf(values)),
  });
  const add = useWrite('POST /staff/brands', { refetches: ['GET /staff/brands'], onSuccess: onSaved });
  const change = useWrite('PUT /staff/brands/:id', {
    refetches: ['GET /staff/brands', 'GET /staff/products'],
    onSuccess: onSaved,
  });
  const save = form.onSubmit((values) =>
    brand
      ? change.mutate({ params: { id: brand.id }, body: bodyOf(values) })
      : add.mutate({ body: bodyOf(values) }),
  );
  return (
    <form onSubmit={save}>
      <Stack>
        <TextInput label={say('한글명', 'Korean name')} {...form.getInputProps('nameKo')} />
        <TextInput label={say('영문명', 'English name')} {...form.getInputProps('nameEn')} />
        <PhotoInput
          label={say('로고', 'Logo')}
          max={1}
          value={form.values.logos}
          onChange={(urls) => form.setFieldValue('logos', urls)}
        />
        <Button type="submit" loading={add.isPending || change.isPending}>
          {say('저장', 'Save')}
        </Button>
      </Stack>
    </form>
  );
}

export function Brands() {
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<StaffBrand | 'new'>();
  const pages = usePages('GET /staff/brands', { query: { q, limit: 50 } }, { keepPrevious: true });
  const archive = useWrite('PUT /staff/brands/:id/archived', { refetches: ['GET /staff/brands'] });
  const actions = (brand: StaffBrand) => (
    <Group gap="xs">
      <Button size="xs" variant="default" onClick={() => setEditing(brand)}>
        {say('수정', 'Edit')}
      </Button>
      <Button
        size="xs"
        variant="default"
        onClick={() => archive.mutate({ params: { id: brand.id }, body: { archived: !brand.archived } })}
      >
        {brand.archived ? say('다시 표시', 'Restore') : say('숨기기', 'Archive')}
      </Button>
    </Group>
  );
  return (
    <Stack>
      <Group>
        <SearchField onSearch={setQ} />
        <ExportButton kind="brands" />
        <Button onClick={() => setEditing('new')}>{say('브랜드 추가', 'Add brand')}</Button>
      </Group>
      <PagedTable
        pages={pages}
        columns={[
          [
            say('로고', 'Logo'),
            (brand) => (
              <Avatar src={brand.logoUrl && photoAtWidth(brand.logoUrl, 160)} name={nameOf(brand)} alt="" />
            ),
          ],
          [say('한글명', 'Korean name'), ({ nameKo }) => nameKo ?? '-'],
          [say('영문명', 'English name'), ({ nameEn }) => nameEn ?? '-'],
          [
            say('상태', 'Status'),
            ({ archived }) => (archived ? say('숨김', 'Archived') : say('사용 중', 'In use')),
          ],
          [say('작업', 'Actions'), actions],
        ]}
      />
      <Modal
        opened={!!editing}
        closeOnClickOutside={false}
        onClose={() => setEditing(undefined)}
        title={editing === 'new' ? say('브랜드 추가', 'Add brand') : say('브랜드 수정', 'Edit brand')}
      >
        {editing && (
          <BrandForm brand={editing === 'new' ? undefined : editing} onSaved={() => setEditing(undefined)} />
        )}
      </Modal>
    </Stack>
  );
}
