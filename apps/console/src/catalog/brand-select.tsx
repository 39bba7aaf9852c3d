import type { Brand } from '@hanjeong/contract';
import { MultiSelect } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useRead } from '../kit/api.ts';
import { say } from '../kit/language.ts';

interface BrandSelectProps {
  label: string;
  max: number;
  value: Brand[];
  onChange: (brands: Brand[]) => void;
  error?: ReactNode;
  withAsterisk?: boolean;
}

export function BrandSelect({ value, onChange, max, ...field }: BrandSelectProps) {
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed, 200);
  const found = useRead('GET /staff/brands', { query: { q } }, { keepPrevious: true }).data?.items ?? [];
  const brands = new Map([...value, ...found].map((brand) => [brand.id, brand]));
  return (
    <MultiSelect
      {...field}
      searchable
      nothingFoundMessage={say('브랜드 메뉴에서 먼저 추가하세요.', 'Add it under Brands first.')}
      data={Array.from(brands.values(), ({ id, nameKo, nameEn }) => ({
        value: id,
        label: [nameKo, nameEn].filter(Boolean).join(' · '),
      }))}
      value={value.map(({ id }) => id)}
      onChange={(ids) => onChange(ids.slice(-max).flatMap((id) => brands.get(id) ?? []))}
      searchValue={typed}
      onSearchChange={setTyped}
    />
  );
}
