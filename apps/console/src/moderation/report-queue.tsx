import type { ModerationCase, ReportSubject } from '@hanjeong/contract';
import { photoAtWidth, REPORT_REASON_NAMES } from '@hanjeong/rules';
import { Anchor, Badge, Button, Group, Image, SegmentedControl, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { Confirmation } from '../kit/confirmation.tsx';
import { dateTime, language, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

type Status = ModerationCase['status'];

const SUBJECTS: Record<ReportSubject, string> = {
  post: say('게시물', 'Post'),
  comment: say('댓글', 'Comment'),
  user: say('사용자', 'User'),
};

const STATUSES: { value: Status; label: string }[] = [
  { value: 'open', label: say('대기', 'Waiting') },
  { value: 'hidden', label: say('숨김', 'Hidden') },
  { value: 'kept', label: say('유지', 'Kept') },
];

function Content({ text, photoUrls, subject, author }: ModerationCase) {
  const photos = subject === 'user' && author.photoUrl ? [author.photoUrl] : photoUrls;
  return (
    <Stack gap="xs" maw={360}>
      <Group gap="xs">
        <Badge variant="light">{SUBJECTS[subject]}</Badge>
        <Anchor href={`/app/people/${author.id}`} target="_blank" size="sm">
          {author.nickname}
        </Anchor>
      </Group>
      <Text size="sm" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {text}
      </Text>
      <Group gap={4}>
        {photos.map((url, index) => (
          <Anchor key={url} href={url} target="_blank">
            <Image
              src={photoAtWidth(url, 160)}
              w={64}
              h={80}
              radius="sm"
              alt={say(`사진 ${index + 1}`, `Photo ${index + 1}`)}
            />
          </Anchor>
        ))}
      </Group>
    </Stack>
  );
}

function Reports({ reportCount, latestReports }: ModerationCase) {
  return (
    <Stack gap={2} maw={260}>
      <Text size="sm" fw={600}>
        {say(`${reportCount}건`, String(reportCount))}
      </Text>
      {latestReports.map(({ reason, note }, index) => (
        <Text key={index} size="sm" style={{ overflowWrap: 'anywhere' }}>
          {REPORT_REASON_NAMES[reason][language] + (note && `: ${note}`)}
        </Text>
      ))}
    </Stack>
  );
}

function Decision({ id, subject, status, author }: ModerationCase) {
  const [suspending, setSuspending] = useState(false);
  const { mutate, isPending } = useWrite('PUT /staff/moderation/:id', {
    refetches: ['GET /staff/moderation'],
    onSuccess: () => setSuspending(false),
  });
  const decide = (hidden: boolean) => mutate({ params: { id }, body: { subject, hidden } });

  return (
    <Group gap="xs">
      {status !== 'hidden' && subject !== 'user' && (
        <Button size="xs" color="red" disabled={isPending} onClick={() => decide(true)}>
          {say('숨기기', 'Hide')}
        </Button>
      )}
      {status !== 'kept' && (
        <Button size="xs" variant="default" disabled={isPending} onClick={() => decide(false)}>
          {status === 'hidden' ? say('복구', 'Restore') : say('유지', 'Keep')}
        </Button>
      )}
      {!(status === 'hidden' && subject === 'user') && (
        <Button
          size="xs"
          color="red"
          variant="outline"
          disabled={isPending}
          onClick={() => setSuspending(true)}
        >
          {say('사용자 제한', 'Suspend user')}
        </Button>
      )}
      {suspending && (
        <Confirmation
          title={author.nickname}
          confirmLabel={say('활동 제한', 'Suspend')}
          busy={isPending}
          onConfirm={() => mutate({ params: { id: author.id }, body: { subject: 'user', hidden: true } })}
          onClose={() => setSuspending(false)}
        >
          <Text>
            {say(
              '게시물과 댓글이 모두 숨겨지고, 새로 올릴 수 없게 됩니다. 거래는 계속할 수 있습니다.',
              'All their posts and comments are hidden, and they cannot add more. They can still trade.',
            )}
          </Text>
        </Confirmation>
      )}
    </Group>
  );
}

export function ReportQueue() {
  const [status, setStatus] = useState<Status>('open');
  const cases = usePages('GET /staff/moderation', { query: { status } });
  return (
    <Stack>
      <SegmentedControl
        w={320}
        data={STATUSES}
        value={status}
        onChange={(value) => setStatus(value as Status)}
      />
      <PagedTable
        pages={cases}
        empty={status === 'open' ? say('처리할 신고가 없습니다.', 'No reports are waiting.') : undefined}
        columns={[
          [say('시각', 'Time'), ({ updatedAt }) => dateTime(updatedAt)],
          [say('내용', 'Content'), (reported) => <Content {...reported} />],
          [say('신고', 'Reports'), (reported) => <Reports {...reported} />],
          [say('처리', 'Decision'), (reported) => <Decision {...reported} />],
        ]}
      />
    </Stack>
  );
}
