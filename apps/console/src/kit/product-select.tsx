import { explain } from '@hanjeong/client';
import type { ProductBrief } from '@hanjeong/contract';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useRead } from './api.ts';
import { language, nameOf, say } from './language.ts';

const labelOf = (product: ProductBrief) => [nameOf(product), product.modelNumber].filter(Boolean).join(' · ');

interface ProductSelectProps {
  label: string;
  value: ProductBrief | null;
  onChange: (product: ProductBrief | null) => void;
  error?: ReactNode;
  required?: boolean;
  disabled?: boolean;
}

/** Chooses a product on sale, by the shop's own search. */
export function ProductSelect({ value, onChange, error, ...field }: ProductSelectProps) {
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(value && typed === labelOf(value) ? '' : typed.trim(), 200);
  const found = useRead(
    'GET /search-suggestions',
    { query: { q } },
    { enabled: q !== '', keepPrevious: true },
  );
  const others = found.data?.products.filter(({ id }) => id !== value?.id) ?? [];
  const products = value ? [value, ...others] : others;
  return (
    <Select
      {...field}
      searchable
      clearable
      error={found.error ? explain(found.error, language) : error}
      placeholder={say('상품명 또는 모델번호', 'Name or model number')}
      nothingFoundMessage={
        q && !found.isFetching ? say('맞는 상품이 없습니다.', 'No product matches.') : undefined
      }
      data={products.map((product) => ({ value: product.id, label: labelOf(product) }))}
      filter={({ options }) => options}
      value={value?.id ?? null}
      onChange={(id) => onChange(products.find((product) => product.id === id) ?? null)}
      searchValue={typed}
      onSearchChange={setTyped}
    />
  );
}
