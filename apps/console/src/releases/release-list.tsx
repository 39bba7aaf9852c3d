import type { ProductBrief, StaffRelease } from '@hanjeong/contract';
import { DRAW_TYPE_NAMES, kstDay, RELEASE_STATUSES, type ReleaseStatus } from '@hanjeong/rules';
import { Badge, Button, Checkbox, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useState, type ComponentType, type ReactNode } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { date, dateTime, language, nameOf, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { ProductSelect } from '../kit/product-select.tsx';
import { MoveDialog } from './move-dialog.tsx';
import { ReleaseForm } from './release-form.tsx';
import { termsOf } from './terms-of.ts';
import { WithdrawDialog } from './withdraw-dialog.tsx';

type Dialog = ComponentType<{ release: StaffRelease; onClose: () => void }>;

const STATUSES: Record<ReleaseStatus, { label: string; colour: string }> = {
  draft: { label: say('초안', 'Draft'), colour: 'gray.7' },
  published: { label: say('공개', 'Published'), colour: 'green' },
  cancelled: { label: say('취소됨', 'Cancelled'), colour: 'red.9' },
};

const twoLines = (first: ReactNode, second: string | null) => (
  <>
    <div>{first}</div>
    <Text size="xs">{second}</Text>
  </>
);

function BannerBox({ release }: { release: StaffRelease }) {
  const save = useWrite('PUT /staff/releases/:id', { refetches: ['GET /staff/releases'] });
  return (
    <Checkbox
      aria-label={`${say('홈 배너', 'Home banner')}: ${nameOf(release.product)}`}
      checked={release.banner}
      disabled={release.status === 'cancelled' || save.isPending}
      onChange={() =>
        save.mutate({ params: { id: release.id }, body: { ...termsOf(release), banner: !release.banner } })
      }
    />
  );
}

const ACTIONS: Record<ReleaseStatus, [label: string, dialog: Dialog][]> = {
  draft: [
    [say('수정', 'Edit'), ReleaseForm],
    [say('삭제', 'Delete'), WithdrawDialog],
  ],
  published: [
    [say('수정', 'Edit'), ReleaseForm],
    [say('일정 변경', 'Move'), MoveDialog],
    [say('취소', 'Cancel'), WithdrawDialog],
  ],
  cancelled: [],
};

export function ReleaseList() {
  const [from, setFrom] = useState(() => kstDay(new Date()));
  const [status, setStatus] = useState<ReleaseStatus>();
  const [product, setProduct] = useState<ProductBrief | null>(null);
  const [isCreating, setCreating] = useState(false);
  const [open, setOpen] = useState<{ Dialog: Dialog; release: StaffRelease }>();
  const query = { from, status, productId: product?.id, limit: 50 };
  const pages = usePages('GET /staff/releases', { query }, { keepPrevious: true });
  return (
    <>
      <Group align="end">
        <TextInput
          type="date"
          label={say('이 날부터', 'From')}
          defaultValue={from}
          min="2000-01-01"
          max="2199-12-31"
          onChange={({ target }) => target.value && target.validity.valid && setFrom(target.value)}
        />
        <NativeSelect
          label={say('상태', 'Status')}
          data={[
            { value: '', label: say('전체', 'All') },
            ...RELEASE_STATUSES.map((value) => ({ value, label: STATUSES[value].label })),
          ]}
          onChange={({ target }) => setStatus(RELEASE_STATUSES.find((known) => known === target.value))}
        />
        <ProductSelect
          label={say('상품으로 찾기', 'Find by product')}
          value={product}
          onChange={setProduct}
        />
        <Button ml="auto" onClick={() => setCreating(true)}>
          {say('새 발매', 'New release')}
        </Button>
      </Group>
      <PagedTable
        pages={pages}
        empty={say('조건에 맞는 발매가 없습니다.', 'No releases match.')}
        columns={[
          [
            say('시작 (KST)', 'Start (KST)'),
            ({ day, startsAt, closesAt }) =>
              twoLines(
                startsAt ? dateTime(startsAt) : `${date(day)} ${say('미정', 'TBA')}`,
                closesAt && `~ ${dateTime(closesAt)}`,
              ),
          ],
          [say('상품', 'Product'), ({ product }) => twoLines(nameOf(product), product.modelNumber)],
          [
            say('판매처', 'Retailer'),
            ({ retailerName, drawType }) => twoLines(retailerName, DRAW_TYPE_NAMES[drawType][language]),
          ],
          [
            say('상태', 'Status'),
            ({ status, publishAt }) =>
              twoLines(
                <Badge color={STATUSES[status].colour} miw="max-content">
                  {STATUSES[status].label}
                </Badge>,
                publishAt && say(`${dateTime(publishAt)} 공개`, `Publishes ${dateTime(publishAt)}`),
              ),
          ],
          [say('알림', 'Alerts'), ({ alertCount }) => alertCount],
          [say('배너', 'Banner'), (release) => <BannerBox release={release} />],
        ]}
        actions={(release) =>
          ACTIONS[release.status].map(([label, Dialog]) => [label, () => setOpen({ Dialog, release })])
        }
      />
      {isCreating && <ReleaseForm onClose={() => setCreating(false)} />}
      {open && <open.Dialog release={open.release} onClose={() => setOpen(undefined)} />}
    </>
  );
}
