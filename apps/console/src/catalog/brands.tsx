import { type StaffBrand } from '@hanjeong/contract';
import { photoAtWidth } from '@hanjeong/rules';
import { Avatar, Button, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { nameOf, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { BrandForm } from './brand-form.tsx';
import { ExportButton, SearchField } from './toolbar.tsx';

export function Brands() {
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<StaffBrand | 'new'>();
  const pages = usePages('GET /staff/brands', { query: { q, limit: 50 } }, { keepPrevious: true });
  const archive = useWrite('PUT /staff/brands/:id/archived', { refetches: ['GET /staff/brands'] });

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
        ]}
        actions={(brand) => [
          [say('수정', 'Edit'), () => setEditing(brand)],
          [
            brand.archived ? say('다시 표시', 'Restore') : say('숨기기', 'Archive'),
            () => archive.mutate({ params: { id: brand.id }, body: { archived: !brand.archived } }),
          ],
        ]}
      />
      {editing && (
        <BrandForm brand={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />
      )}
    </Stack>
  );
}
