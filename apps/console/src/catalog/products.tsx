import type { StaffProduct } from '@hanjeong/contract';
import { CATEGORY_NAMES, photoAtWidth } from '@hanjeong/rules';
import { Button, Checkbox, Group, Image, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { Confirmation } from '../kit/confirmation.tsx';
import { language, nameOf, say, won } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { ProductForm } from './product-form.tsx';
import { ExportButton, SearchField } from './toolbar.tsx';

export function Products() {
  const [q, setQ] = useState('');
  const [archived, setArchived] = useState(false);
  const [editing, setEditing] = useState<StaffProduct | 'new'>();
  const [archiving, setArchiving] = useState<StaffProduct>();
  const pages = usePages('GET /staff/products', { query: { q, archived } }, { keepPrevious: true });
  const archive = useWrite('PUT /staff/products/:id/archived', {
    refetches: ['GET /staff/products'],
    onSuccess: () => setArchiving(undefined),
  });
  const setProductArchived = ({ id }: StaffProduct, archived: boolean) =>
    archive.mutate({ params: { id }, body: { archived } });
  return (
    <Stack>
      <Group>
        <SearchField onSearch={setQ} />
        <Checkbox
          label={say('판매 중지된 상품', 'Archived')}
          checked={archived}
          onChange={(event) => setArchived(event.currentTarget.checked)}
        />
        <ExportButton kind="products" />
        <Button onClick={() => setEditing('new')}>{say('상품 추가', 'Add product')}</Button>
      </Group>
      <PagedTable
        pages={pages}
        empty={say(
          '상품이 없습니다. 추가하거나 파일에서 가져오세요.',
          'No products. Add one, or import a file.',
        )}
        columns={[
          [
            say('사진', 'Photo'),
            ({ imageUrls: [url], category }) => (
              <Image
                src={photoAtWidth(url ?? `/drawings/${category}`, 160)}
                alt=""
                w={48}
                h={48}
                radius="sm"
              />
            ),
          ],
          [say('상품명', 'Name'), nameOf],
          [
            say('브랜드', 'Brand'),
            ({ brand, collaborators }) => [brand, ...collaborators].map(nameOf).join(' × '),
          ],
          [say('모델번호', 'Model number'), ({ modelNumbers }) => modelNumbers.join(', ')],
          [say('카테고리', 'Category'), ({ category }) => CATEGORY_NAMES[category][language]],
          [say('발매가', 'Release price'), ({ releasePrice }) => won(releasePrice)],
        ]}
        actions={(product) => [
          [say('수정', 'Edit'), () => setEditing(product)],
          product.archived
            ? [say('판매 재개', 'Restore'), () => setProductArchived(product, false)]
            : [say('판매 중지', 'Archive'), () => setArchiving(product)],
        ]}
      />
      {editing && (
        <ProductForm
          product={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
      {archiving && (
        <Confirmation
          title={nameOf(archiving)}
          confirmLabel={say('판매 중지하고 입찰 취소', 'Archive and cancel orders')}
          busy={archive.isPending}
          onConfirm={() => setProductArchived(archiving, true)}
          onClose={() => setArchiving(undefined)}
        >
          <Text>
            {say(
              '상품이 쇼핑과 검색에서 사라지고, 진행 중인 입찰이 모두 취소됩니다. 판매를 재개해도 입찰은 돌아오지 않습니다.',
              'It leaves the shop and search, and all its open bids and asks are cancelled. Restoring it does not bring them back.',
            )}
          </Text>
        </Confirmation>
      )}
    </Stack>
  );
}
