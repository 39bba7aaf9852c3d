import type { Verdict } from '@hanjeong/contract';
import {
  allChecksMet,
  CHECK_NAMES,
  CHECKLISTS,
  MAX_INSPECTION_PHOTOS,
  MAX_REASON_LENGTH,
  VERDICT_PROBLEMS,
  verdictProblem,
  type Category,
  type Checklist,
  type VerdictProblem,
} from '@hanjeong/rules';
import { Alert, Button, Group, Radio, Stack, Text, Textarea } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { language, say } from './language.ts';
import { PhotoInput } from './photo-input.tsx';

interface InspectionFormProps {
  category: Category;
  busy: boolean;
  onSubmit: (verdict: Verdict) => void;
  /** Further fields, above the buttons. */
  children?: ReactNode;
}

/** Give it a `key` per item, so that one item's answers never carry over to the next. */
export function InspectionForm({ category, busy, onSubmit, children }: InspectionFormProps) {
  const [checklist, setChecklist] = useState<Checklist>({});
  const [reason, setReason] = useState('');
  const [photoUrls, setPhotoUrls] = useState<string[]>([]);
  const [tried, setTried] = useState<Verdict['result']>();
  const verdictOf = (result: Verdict['result']): Verdict => ({ result, checklist, reason, photoUrls });
  const problem: VerdictProblem | null = tried ? verdictProblem(category, verdictOf(tried)) : null;

  function submit(result: Verdict['result']) {
    setTried(result);
    if (!verdictProblem(category, verdictOf(result))) onSubmit(verdictOf(result));
  }

  return (
    <Stack maw={560}>
      <Group justify="space-between">
        <Text fw={600}>{say('검수 항목', 'Checklist')}</Text>
        <Button variant="default" size="xs" onClick={() => setChecklist(allChecksMet(category))}>
          {say('모두 정상', 'All met')}
        </Button>
      </Group>
      {CHECKLISTS[category].map((check) => (
        <Radio.Group
          key={check}
          label={CHECK_NAMES[check][language]}
          value={check in checklist ? String(checklist[check]) : null}
          onChange={(met) => setChecklist({ ...checklist, [check]: met === 'true' })}
          styles={{ root: { display: 'flex', justifyContent: 'space-between' } }}
        >
          <Group wrap="nowrap">
            <Radio value="true" label={say('정상', 'Met')} />
            <Radio value="false" color="red" label={say('문제', 'Not met')} />
          </Group>
        </Radio.Group>
      ))}
      <PhotoInput
        label={say('검수 사진', 'Inspection photos')}
        value={photoUrls}
        onChange={setPhotoUrls}
        max={MAX_INSPECTION_PHOTOS}
      />
      <Textarea
        label={say('사유', 'Reason')}
        description={say(
          '불합격일 때 필수입니다. 사진과 함께 구매자와 판매자에게 보입니다.',
          'Needed for a fail. Buyer and seller see it, with the photos.',
        )}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChange={(event) => setReason(event.currentTarget.value)}
      />
      {children}
      {problem && <Alert color="red">{VERDICT_PROBLEMS[problem][language]}</Alert>}
      <Group>
        <Button disabled={busy} loading={busy && tried === 'pass'} onClick={() => submit('pass')}>
          {say('합격', 'Pass')}
        </Button>
        <Button color="red" disabled={busy} loading={busy && tried === 'fail'} onClick={() => submit('fail')}>
          {say('불합격', 'Fail')}
        </Button>
      </Group>
    </Stack>
  );
}
