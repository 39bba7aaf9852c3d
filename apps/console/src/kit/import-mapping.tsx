import type { ImportReport } from '@hanjeong/contract';
import { CATEGORIES, CATEGORY_NAMES, type DateOrder } from '@hanjeong/rules';
import { Group, NativeSelect, Stack, Table, TextInput } from '@mantine/core';
import { language, say } from './language.ts';

/** What staff changed about how a file is read, by field. */
export interface Mapping {
  map: Record<string, string>;
  set: Record<string, string>;
  dateOrder?: DateOrder;
}

const SETTABLE = ['brand', 'sizes', 'retailerName', 'drawType'];

interface ImportMappingProps {
  report: ImportReport;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

export function ImportMapping({ report: { columns, fields }, mapping, onChange }: ImportMappingProps) {
  const fieldOf = ({ header, field }: (typeof columns)[number]) =>
    Object.keys(mapping.map).find((one) => header && mapping.map[one] === header) ??
    (field && !(field in mapping.map) ? field : '');
  function choose(column: (typeof columns)[number], field: string) {
    const released = fieldOf(column);
    const map = {
      ...mapping.map,
      ...(released && { [released]: '' }),
      ...(field && { [field]: column.header }),
    };
    onChange({ ...mapping, map });
  }
  const set = (field: string, value: string) =>
    onChange({ ...mapping, set: { ...mapping.set, [field]: value } });
  const whenEmpty = (label: string) => say(`${label} (빈 칸일 때)`, `${label}, where empty`);
  const category = fields.find(({ field }) => field === 'category');
  return (
    <Stack>
      <Table
        withTableBorder
        layout="fixed"
        data={{
          head: [
            say('파일의 열', 'Column in the file'),
            say('첫 값', 'First value'),
            say('읽을 항목', 'Read as'),
          ],
          body: columns.map((column) => [
            column.header,
            <span key="sample" style={{ overflowWrap: 'anywhere' }}>
              {column.sample}
            </span>,
            <NativeSelect
              key="field"
              aria-label={say(`${column.header} 열`, `Column ${column.header}`)}
              disabled={!column.header}
              value={fieldOf(column)}
              data={[
                { value: '', label: say('읽지 않음', 'Ignored') },
                ...fields.map(({ field, label }) => ({ value: field, label })),
              ]}
              onChange={(event) => choose(column, event.currentTarget.value)}
            />,
          ]),
        }}
      />
      <Group align="end">
        {category && (
          <NativeSelect
            label={whenEmpty(category.label)}
            value={mapping.set.category ?? ''}
            data={[
              { value: '', label: '-' },
              ...CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value][language] })),
            ]}
            onChange={(event) => set('category', event.currentTarget.value)}
          />
        )}
        {fields
          .filter(({ field }) => SETTABLE.includes(field))
          .map(({ field, label }) => (
            <TextInput
              key={field}
              label={whenEmpty(label)}
              value={mapping.set[field] ?? ''}
              onChange={(event) => set(field, event.currentTarget.value)}
            />
          ))}
        {category && (
          <NativeSelect
            label={say('날짜 순서', 'Date order')}
            value={mapping.dateOrder ?? ''}
            data={[
              { value: '', label: say('모호하면 거부', 'Refuse if ambiguous') },
              { value: 'ymd', label: say('년/월/일', 'Year/month/day') },
              { value: 'mdy', label: say('월/일/년', 'Month/day/year') },
              { value: 'dmy', label: say('일/월/년', 'Day/month/year') },
            ]}
            onChange={(event) =>
              onChange({
                ...mapping,
                dateOrder: (event.currentTarget.value || undefined) as DateOrder | undefined,
              })
            }
          />
        )}
      </Group>
    </Stack>
  );
}
