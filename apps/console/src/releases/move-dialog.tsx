import type { StaffRelease } from '@hanjeong/contract';
import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { showSuccess, useWrite } from '../kit/api.ts';
import { dateTime, nameOf, say } from '../kit/language.ts';
import { startOf, timeInput } from './kst-inputs.ts';
import { termsOf } from './terms-of.ts';

/** Gives a release a new start. Its closing and result times keep their distance from it. */
export function MoveDialog({ release, onClose }: { release: StaffRelease; onClose: () => void }) {
  const form = useForm({ initialValues: { day: release.day, time: timeInput(release.startsAt) } });
  const move = useWrite('PUT /staff/releases/:id', {
    refetches: ['GET /staff/releases'],
    onSuccess() {
      showSuccess(say('일정을 바꿨습니다.', 'Moved.'));
      onClose();
    },
  });
  const { day, time } = form.values;
  const startsAt = startOf(day, time);
  const shift = Date.parse(startsAt ?? '') - Date.parse(release.startsAt ?? '');
  const shifted = (moment: string | null) =>
    moment && !Number.isNaN(shift) ? new Date(Date.parse(moment) + shift).toISOString() : null;
  const times = { day, startsAt, closesAt: shifted(release.closesAt), resultsAt: shifted(release.resultsAt) };
  return (
    <Modal opened title={say('일정 변경', 'Move release')} onClose={onClose}>
      <form
        onSubmit={form.onSubmit(() =>
          move.mutate({ params: { id: release.id }, body: { ...termsOf(release), ...times } }),
        )}
      >
        <Stack>
          <Text fw={600}>{`${nameOf(release.product)} · ${release.retailerName}`}</Text>
          <Group grow align="start">
            <TextInput
              required
              type="date"
              label={say('새 발매일', 'New day')}
              {...form.getInputProps('day')}
            />
            <TextInput
              type="time"
              label={say('새 시작 (KST)', 'New start (KST)')}
              {...form.getInputProps('time')}
            />
          </Group>
          {release.closesAt && (
            <Text size="sm">{`${say('마감', 'Closes')}: ${dateTime(times.closesAt)}`}</Text>
          )}
          {release.resultsAt && (
            <Text size="sm">{`${say('당첨 발표', 'Results')}: ${dateTime(times.resultsAt)}`}</Text>
          )}
          <Text size="sm">
            {say(
              `알림을 켠 ${release.alertCount}명에게 바로 알립니다.`,
              `Members with an alert (${release.alertCount}) are told at once.`,
            )}
          </Text>
          <Button type="submit" disabled={!form.isDirty()} loading={move.isPending}>
            {say('변경하고 알리기', 'Move and notify')}
          </Button>
        </Stack>
      </form>
    </Modal>
  );
}
