import { Button, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { api, saveFile, showFailure } from '../kit/api.ts';
import { say } from '../kit/language.ts';

export function SearchField({ onSearch }: { onSearch: (q: string) => void }) {
  const searchSoon = useDebouncedCallback(onSearch, 250);
  const label = say('검색', 'Search');
  return (
    <TextInput
      type="search"
      flex={1}
      aria-label={label}
      placeholder={label}
      onChange={(event) => searchSoon(event.currentTarget.value)}
    />
  );
}

export function ExportButton({ kind }: { kind: 'products' | 'brands' }) {
  const exporting = useMutation({
    mutationFn: async () => saveFile(await api.download(`GET /staff/${kind}/export`), `${kind}.csv`),
    onError: showFailure,
  });
  return (
    <Button variant="default" loading={exporting.isPending} onClick={() => exporting.mutate()}>
      {say('CSV 내보내기', 'Export CSV')}
    </Button>
  );
}
