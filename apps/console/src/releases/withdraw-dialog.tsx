import type { StaffRelease } from '@hanjeong/contract';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useWrite } from '../kit/api.ts';
import { nameOf, say } from '../kit/language.ts';

/** Deletes a draft, or cancels a published release. */
export function WithdrawDialog({ release, onClose }: { release: StaffRelease; onClose: () => void }) {
  const isDraft = release.status === 'draft';
  const withdraw = useWrite(isDraft ? 'DELETE /staff/releases/:id' : 'POST /staff/releases/:id/cancel', {
    refetches: ['GET /staff/releases'],
    onSuccess: onClose,
  });
  const action = isDraft ? say('초안 삭제', 'Delete the draft') : say('발매 취소', 'Cancel the release');
  return (
    <Modal opened title={action} withCloseButton={false} onClose={onClose}>
      <Stack>
        <Text fw={600}>{`${nameOf(release.product)} · ${release.retailerName}`}</Text>
        <Text>
          {say('되돌릴 수 없습니다. ', 'This cannot be undone. ')}
          {!isDraft &&
            say(
              `알림을 켠 ${release.alertCount}명에게 바로 알립니다.`,
              `Members with an alert (${release.alertCount}) are told at once.`,
            )}
        </Text>
        <Group grow>
          <Button variant="default" onClick={onClose}>
            {say('그대로 두기', 'Keep it')}
          </Button>
          <Button
            color="red.9"
            loading={withdraw.isPending}
            onClick={() => withdraw.mutate({ params: { id: release.id } })}
          >
            {action}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
