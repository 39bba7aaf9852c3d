import type { ProductBrief, StaffRelease } from '@hanjeong/contract';
import { DRAW_TYPE_NAMES, DRAW_TYPES, isWebLink, MAX_RETAILER_NAME, type DrawType } from '@hanjeong/rules';
import { Checkbox, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { showSuccess, useWrite } from '../kit/api.ts';
import { FormDialog } from '../kit/form-dialog.tsx';
import { language, say } from '../kit/language.ts';
import { ProductSelect } from '../kit/product-select.tsx';
import { momentInput, momentOf, startOf, timeInput } from './kst-inputs.ts';

const REQUIRED = say('필수 항목입니다.', 'This is required.');

const PUBLISHING = [
  { value: 'now', label: say('지금 공개', 'Publish now') },
  { value: 'later', label: say('예약 공개', 'Publish at a set time') },
  { value: 'draft', label: say('초안으로 보관', 'Keep as a draft') },
];

const valuesOf = (release?: StaffRelease) => ({
  product: (release?.product ?? null) as ProductBrief | null,
  retailerName: release?.retailerName ?? '',
  drawType: release?.drawType ?? ('raffle' as DrawType),
  day: release?.day ?? '',
  time: timeInput(release?.startsAt),
  closesAt: momentInput(release?.closesAt),
  resultsAt: momentInput(release?.resultsAt),
  url: release?.url ?? '',
  banner: release?.banner ?? false,
  publishing: release?.publishAt ? 'later' : release?.status === 'draft' ? 'draft' : 'now',
  publishAt: momentInput(release?.publishAt),
});

/** An input holds no seconds, so an untouched one must not look like a move. */
const unlessSame = (typed: string | null, held: string | null = null) =>
  momentInput(typed) === momentInput(held) ? held : typed;

/** Creates a release, or edits the one given. */
export function ReleaseForm({ release, onClose }: { release?: StaffRelease; onClose: () => void }) {
  const form = useForm({
    initialValues: valuesOf(release),
    validate: {
      product: isNotEmpty(REQUIRED),
      retailerName: isNotEmpty(REQUIRED),
      day: isNotEmpty(REQUIRED),
      url: (url) =>
        !url || isWebLink(url.trim())
          ? null
          : say('http나 https 링크여야 합니다.', 'It must be an http or https link.'),
      publishAt: (at, { publishing }) => (publishing === 'later' && !at ? REQUIRED : null),
    },
  });
  const onSuccess = () => {
    showSuccess(say('저장했습니다.', 'Saved.'));
    onClose();
  };
  const create = useWrite('POST /staff/releases', { refetches: ['GET /staff/releases'], onSuccess });
  const edit = useWrite('PUT /staff/releases/:id', { refetches: ['GET /staff/releases'], onSuccess });
  const isPublished = release?.status === 'published';

  const save = form.onSubmit(({ product, time, publishing, ...values }) => {
    const body = {
      ...values,
      productId: product?.id ?? '',
      startsAt: unlessSame(startOf(values.day, time), release?.startsAt),
      closesAt: unlessSame(momentOf(values.closesAt), release?.closesAt),
      resultsAt: unlessSame(momentOf(values.resultsAt), release?.resultsAt),
      url: values.url || null,
      draft: publishing === 'draft',
      publishAt: publishing === 'later' ? momentOf(values.publishAt) : null,
    };
    if (release) edit.mutate({ params: { id: release.id }, body: { ...body, revision: release.revision } });
    else create.mutate({ body });
  });

  return (
    <FormDialog
      size="lg"
      title={release ? say('발매 수정', 'Edit release') : say('새 발매', 'New release')}
      isDirty={form.isDirty()}
      busy={create.isPending || edit.isPending}
      onSubmit={save}
      onClose={onClose}
    >
      {release && <Text size="xs">{`${say('발매 ID', 'Release ID')}: ${release.id}`}</Text>}
      <ProductSelect
        label={say('상품', 'Product')}
        disabled={isPublished}
        value={form.values.product}
        error={form.errors.product}
        onChange={(product) => form.setFieldValue('product', product)}
      />
      <Group grow align="start">
        <TextInput
          label={say('판매처', 'Retailer')}
          maxLength={MAX_RETAILER_NAME}
          {...form.getInputProps('retailerName')}
        />
        <NativeSelect
          label={say('발매 방식', 'Draw type')}
          data={DRAW_TYPES.map((value) => ({ value, label: DRAW_TYPE_NAMES[value][language] }))}
          {...form.getInputProps('drawType')}
        />
      </Group>
      <Group grow align="start">
        <TextInput type="date" label={say('발매일', 'Day')} {...form.getInputProps('day')} />
        <TextInput
          type="time"
          label={say('시작 (KST, 미정이면 비움)', 'Start (KST, empty if unknown)')}
          {...form.getInputProps('time')}
        />
      </Group>
      <Group grow align="start">
        <TextInput
          type="datetime-local"
          label={say('마감 (KST)', 'Closes (KST)')}
          {...form.getInputProps('closesAt')}
        />
        <TextInput
          type="datetime-local"
          label={say('당첨 발표 (KST)', 'Results (KST)')}
          {...form.getInputProps('resultsAt')}
        />
      </Group>
      <TextInput label={say('판매처 링크', 'Link')} placeholder="https://" {...form.getInputProps('url')} />
      <Checkbox
        label={say('홈 배너에 보이기', 'Show as a Home banner')}
        {...form.getInputProps('banner', { type: 'checkbox' })}
      />
      {!isPublished && (
        <Group grow align="start">
          <NativeSelect
            label={say('공개', 'Publishing')}
            data={PUBLISHING}
            {...form.getInputProps('publishing')}
          />
          {form.values.publishing === 'later' && (
            <TextInput
              type="datetime-local"
              label={say('공개 시각 (KST)', 'Publish at (KST)')}
              {...form.getInputProps('publishAt')}
            />
          )}
        </Group>
      )}
    </FormDialog>
  );
}
