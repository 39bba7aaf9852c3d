import type { StaffRelease } from '@hanjeong/contract';
import { Text } from '@mantine/core';
import { useWrite } from '../kit/api.ts';
import { Confirmation } from '../kit/confirmation.tsx';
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
    <Confirmation
      title={action}
      confirmLabel={action}
      busy={withdraw.isPending}
      onConfirm={() => withdraw.mutate({ params: { id: release.id } })}
      onClose={onClose}
    >
      <Text fw={600}>{`${nameOf(release.product)} · ${release.retailerName}`}</Text>
      <Text>
        {say('되돌릴 수 없습니다. ', 'This cannot be undone. ')}
        {!isDraft &&
          say(
            `알림을 켠 ${release.alertCount}명에게 바로 알립니다.`,
            `Members with an alert (${release.alertCount}) are told at once.`,
          )}
      </Text>
    </Confirmation>
  );
}
