import { Button, Modal, Stack, type ModalProps } from '@mantine/core';
import type { ReactNode, SubmitEventHandler } from 'react';
import { say } from './language.ts';

interface FormDialogProps {
  title: string;
  size?: ModalProps['size'];
  /** Escape then leaves the form open, so that a slip loses nothing. */
  isDirty: boolean;
  busy: boolean;
  onSubmit: SubmitEventHandler<HTMLFormElement>;
  onClose: () => void;
  children: ReactNode;
}

/** Fields over a Save button. It is open for as long as it is mounted. */
export function FormDialog({ isDirty, busy, onSubmit, children, ...modal }: FormDialogProps) {
  return (
    <Modal opened closeOnClickOutside={false} closeOnEscape={!isDirty} {...modal}>
      <form onSubmit={onSubmit}>
        <Stack>
          {children}
          <Button type="submit" loading={busy}>
            {say('저장', 'Save')}
          </Button>
        </Stack>
      </form>
    </Modal>
  );
}
