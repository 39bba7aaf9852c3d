import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { say } from './language.ts';

interface ConfirmationProps {
  title: string;
  confirmLabel: string;
  colour?: 'green' | 'red';
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before a step that is hard to undo. It is open for as long as it is mounted. */
export function Confirmation({
  title,
  confirmLabel,
  colour = 'red',
  busy,
  onConfirm,
  onClose,
  children,
}: ConfirmationProps) {
  return (
    <Modal opened title={title} withCloseButton={false} onClose={onClose}>
      <Stack>
        {children}
        <Group justify="end">
          <Button variant="default" onClick={onClose}>
            {say('돌아가기', 'Go back')}
          </Button>
          <Button color={colour} loading={busy} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
