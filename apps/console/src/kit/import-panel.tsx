import type { Read } from '@hanjeong/client/query';
import type { ImportReport, Operation } from '@hanjeong/contract';
import { formatNumber, IMPORT_LIMITS, MINUTE, TEXT_ENCODINGS, type TextEncoding } from '@hanjeong/rules';
import { Alert, Button, FileInput, Group, NativeSelect, Stack, Title } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, refetch } from './api.ts';
import { ImportMapping, type Mapping } from './import-mapping.tsx';
import { ImportOutcome } from './import-outcome.tsx';
import { say } from './language.ts';
import { ReadState } from './read-state.tsx';

const UNMAPPED: Mapping = { map: {}, set: {} };
const TIMEOUT = 30 * MINUTE;

interface Draft {
  file: File | null;
  photos: File | null;
  mapping: Mapping;
  encoding?: TextEncoding;
}

interface ImportPanelProps {
  operation: Extract<Operation, `POST /staff/${string}/import`>;
  refetches?: Read[];
  takesPhotos?: boolean;
}

const assignments = (values: Record<string, string>) => Object.entries(values).map((pair) => pair.join('='));

/** Every change to the file or its mapping is tried as a dry run, and only what was previewed can be imported. */
export function ImportPanel({ operation, refetches = [], takesPhotos }: ImportPanelProps) {
  const [draft, setDraft] = useState<Draft>({ file: null, photos: null, mapping: UNMAPPED });
  const [report, setReport] = useState<ImportReport>();

  function send({ file, photos, encoding, mapping: { map, set, dateOrder } }: Draft, dryRun: boolean) {
    const form = new FormData();
    if (file) form.append('file', file);
    if (photos) form.append('photos', photos);
    const query = { map: assignments(map), set: assignments(set), dateOrder, encoding, dryRun };
    return api.call(operation, { form, query, timeout: TIMEOUT });
  }
  const preview = useMutation({ mutationFn: (sent: Draft) => send(sent, true) });
  const importing = useMutation({
    mutationFn: (sent: Draft) => send(sent, false),
    onSuccess: () => void refetch(...refetches),
  });
  // A callback given to `mutate` runs only for the latest call, so a slow preview never replaces a newer one.
  const previewSoon = useDebouncedCallback(
    (next: Draft) => next.file && preview.mutate(next, { onSuccess: setReport }),
    400,
  );

  function change(changes: Partial<Draft>) {
    const next = { ...draft, ...changes };
    if ('file' in changes || 'encoding' in changes) setReport(undefined);
    preview.reset();
    importing.reset();
    setDraft(next);
    previewSoon(next);
  }

  const { rows, fileMegabytes, photoZipMegabytes } = IMPORT_LIMITS;
  const error = importing.error ?? preview.error;
  const missing =
    report?.fields.filter(({ field }) => report.missingFields.includes(field)).map(({ label }) => label) ??
    [];
  return (
    <Stack maw={900}>
      <Group grow align="end">
        <FileInput
          clearable
          clearButtonProps={{ 'aria-label': say('파일 빼기', 'Remove the file') }}
          label={say('파일', 'File')}
          description={say(
            `CSV, TSV, XLSX. ${formatNumber(rows)}행, ${fileMegabytes}MB까지`,
            `CSV, TSV or XLSX, up to ${formatNumber(rows)} rows and ${fileMegabytes} MB`,
          )}
          placeholder={say('파일 선택', 'Choose a file')}
          accept=".csv,.tsv,.txt,.xlsx"
          disabled={importing.isPending}
          value={draft.file}
          onChange={(file) => change({ file, mapping: UNMAPPED, encoding: undefined })}
        />
        <NativeSelect
          label={say('인코딩', 'Encoding')}
          description={say('글자를 알아보지 못할 때만 고릅니다', 'Only when the text leaves it in doubt')}
          disabled={importing.isPending}
          value={draft.encoding ?? ''}
          data={[{ value: '', label: say('자동', 'Automatic') }, ...TEXT_ENCODINGS]}
          onChange={({ currentTarget: { value } }) =>
            change({ encoding: TEXT_ENCODINGS.find((one) => one === value), mapping: UNMAPPED })
          }
        />
        {takesPhotos && (
          <FileInput
            clearable
            clearButtonProps={{ 'aria-label': say('파일 빼기', 'Remove the file') }}
            label={say('사진 (선택)', 'Photos (optional)')}
            description={say(
              `파일 이름이 모델번호나 상품명인 ZIP. ${photoZipMegabytes}MB까지`,
              `A zip of files named by model number or name, up to ${photoZipMegabytes} MB`,
            )}
            placeholder={say('ZIP 선택', 'Choose a zip')}
            accept=".zip"
            disabled={importing.isPending}
            value={draft.photos}
            onChange={(photos) => change({ photos })}
          />
        )}
      </Group>
      <ReadState error={error} pending={Boolean(draft.file) && !report} />
      {importing.data && (
        <>
          <Title order={3}>{say('가져오기 완료', 'Imported')}</Title>
          <ImportOutcome report={importing.data} />
        </>
      )}
      {report && !importing.data && (
        <>
          <Title order={3}>
            {say('미리보기: 아직 반영되지 않았습니다', 'Preview: nothing is saved yet')}
          </Title>
          {missing.length > 0 ? (
            <Alert color="orange">
              {say(
                `열을 고르거나 값을 채워 주세요: ${missing.join(', ')}`,
                `Choose a column or give a value for: ${missing.join(', ')}`,
              )}
            </Alert>
          ) : (
            <ImportOutcome report={report} />
          )}
          <ImportMapping
            report={report}
            mapping={draft.mapping}
            onChange={(mapping) => change({ mapping })}
          />
          <Button
            w="fit-content"
            loading={importing.isPending || preview.isPending}
            disabled={!preview.isSuccess || report.added + report.updated === 0}
            onClick={() => importing.mutate(draft)}
          >
            {say('가져오기', 'Import')}
          </Button>
        </>
      )}
    </Stack>
  );
}
