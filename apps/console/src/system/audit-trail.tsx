import { Code } from '@mantine/core';
import { usePages } from '../kit/api.ts';
import { dateTime, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

export function AuditTrail() {
  return (
    <PagedTable
      pages={usePages('GET /staff/actions', { query: { limit: 50 } })}
      columns={[
        [say('시각', 'Time'), ({ createdAt }) => dateTime(createdAt)],
        [say('담당자', 'Staff'), ({ staffNickname }) => staffNickname],
        [say('작업', 'Action'), ({ action }) => action],
        [say('대상', 'Subject'), ({ subjectId }) => subjectId],
        [
          say('내용', 'Details'),
          ({ details }) =>
            Object.keys(details ?? {}).length > 0 && (
              <Code style={{ overflowWrap: 'anywhere' }}>{JSON.stringify(details)}</Code>
            ),
        ],
      ]}
    />
  );
}
