import type { TrackingInput } from '@hanjeong/contract';
import { CARRIER_CODES, CARRIERS, hasOddLength, isTrackingNumber } from '@hanjeong/rules';
import { Button, Group, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { language, say } from './language.ts';

interface TrackingFormProps {
  initial?: TrackingInput;
  submitLabel?: string;
  busy: boolean;
  onSubmit: (tracking: TrackingInput) => void;
}

export function TrackingForm({
  initial = { carrier: 'cj', number: '' },
  submitLabel = say('발송', 'Ship'),
  busy,
  onSubmit,
}: TrackingFormProps) {
  const form = useForm({
    initialValues: initial,
    validate: {
      number: (typed) =>
        isTrackingNumber(typed) ? null : say('숫자와 영문으로 입력하세요.', 'Use digits and letters.'),
    },
  });
  const { carrier, number } = form.values;
  return (
    <form onSubmit={form.onSubmit((tracking) => onSubmit(tracking))}>
      <Stack gap={4}>
        <Group align="start" gap="xs" wrap="nowrap">
          <NativeSelect
            miw={128}
            label={say('택배사', 'Carrier')}
            data={CARRIER_CODES.map((code) => ({ value: code, label: CARRIERS[code].name[language] }))}
            {...form.getInputProps('carrier')}
          />
          <TextInput
            miw={136}
            label={say('운송장 번호', 'Tracking number')}
            autoComplete="off"
            {...form.getInputProps('number')}
          />
          <Button type="submit" loading={busy} mt={25} flex="none">
            {submitLabel}
          </Button>
        </Group>
        {isTrackingNumber(number) && hasOddLength(carrier, number) && (
          <Text size="sm" c="orange">
            {say('이 택배사의 일반적인 자릿수와 다릅니다.', 'This length is unusual for the carrier.')}
          </Text>
        )}
      </Stack>
    </form>
  );
}
