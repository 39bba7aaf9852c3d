import type { StaffTrade } from '@hanjeong/contract';
import { MAX_REASON_LENGTH } from '@hanjeong/rules';
import { Button, Group, Modal, Radio, Stack, Text, Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { useWrite } from '../kit/api.ts';
import { say, won } from '../kit/language.ts';
import { afterAction } from './after-action.ts';

export function CancelTrade({ trade }: { trade: StaffTrade }) {
  const [isOpen, { open, close }] = useDisclosure();
  const form = useForm({
    initialValues: { reason: '', fault: 'nobody' },
    validate: { reason: isNotEmpty(say('사유를 입력하세요.', 'Give a reason.')) },
  });
  const cancel = useWrite(
    'POST /staff/trades/:id/cancel',
    afterAction(say('거래를 취소했습니다.', 'Trade cancelled.')),
  );
  const refund = won(trade.price + trade.buyerFee + trade.shippingFee);
  const submit = form.onSubmit(({ reason, fault }) =>
    cancel.mutate({
      params: { id: trade.id },
      body: { reason, penalize: fault === 'seller', ourFault: fault === 'ours' },
    }),
  );
  return (
    <Group>
      <Button color="red" variant="outline" onClick={open}>
        {say('거래 취소…', 'Cancel trade…')}
      </Button>
      <Modal opened={isOpen} onClose={close} title={say('거래 취소', 'Cancel this trade')}>
        <form onSubmit={submit}>
          <Stack>
            <Text size="sm">
              {say(
                `구매자에게 ${refund} 전액이 환불되며 되돌릴 수 없습니다.`,
                `The buyer is refunded ${refund} in full. This cannot be undone.`,
              )}
            </Text>
            <Textarea
              label={say('사유', 'Reason')}
              description={say('구매자와 판매자에게 보입니다.', 'Buyer and seller both see it.')}
              maxLength={MAX_REASON_LENGTH}
              data-autofocus
              {...form.getInputProps('reason')}
            />
            <Radio.Group label={say('책임', 'Fault')} {...form.getInputProps('fault')}>
              <Stack gap="xs" mt="xs">
                <Radio value="nobody" label={say('없음: 페널티 없이 취소', 'Nobody’s: no penalty')} />
                <Radio value="seller" label={say('판매자: 페널티 1점', 'The seller’s: one penalty point')} />
                <Radio
                  value="ours"
                  disabled={trade.status === 'awaiting_shipment'}
                  label={say(
                    '당사(분실·파손): 판매자에게 정산하고 손실 처리',
                    'Ours (lost or damaged): pay the seller and book a loss',
                  )}
                />
              </Stack>
            </Radio.Group>
            <Button type="submit" color="red" loading={cancel.isPending}>
              {say('취소하고 환불', 'Cancel and refund')}
            </Button>
          </Stack>
        </form>
      </Modal>
    </Group>
  );
}
