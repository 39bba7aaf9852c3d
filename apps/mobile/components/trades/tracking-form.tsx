import type { TrackingInput } from '@hanjeong/contract';
import {
  CARRIER_CODES,
  CARRIERS,
  cleanTrackingNumber,
  hasOddLength,
  isTrackingNumber,
} from '@hanjeong/rules';
import { useForm, useWatch } from 'react-hook-form';
import { useTradeText } from '../../locales/trades';
import { useLanguage } from '../../stores/settings';
import { Button, Chip, Chips, Column, Text } from '../kit';
import { FormField, useDiscardGuard } from '../kit/form';

interface TrackingFormProps {
  initial?: TrackingInput;
  busy: boolean;
  onSubmit: (tracking: TrackingInput) => void;
}

export function TrackingForm({ initial = { carrier: 'cj', number: '' }, busy, onSubmit }: TrackingFormProps) {
  const t = useTradeText();
  const language = useLanguage();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: initial });
  const [carrier, number] = useWatch({ control, name: ['carrier', 'number'] });
  useDiscardGuard(cleanTrackingNumber(number) !== initial.number);
  const { name, usualLengths } = CARRIERS[carrier];
  const looksOdd = isTrackingNumber(number) && hasOddLength(carrier, number);
  const submit = () => void handleSubmit((tracking) => onSubmit(tracking))();
  return (
    <Column gap="m">
      <Column>
        <Text variant="cardTitle">{t('carrier')}</Text>
        <Chips>
          {CARRIER_CODES.map((code) => (
            <Chip
              key={code}
              label={CARRIERS[code].name[language]}
              chosen={code === carrier}
              onPress={() => setValue('carrier', code)}
            />
          ))}
        </Chips>
      </Column>
      <Column gap="xs">
        <FormField
          control={control}
          name="number"
          label={t('trackingNumber')}
          rule={[isTrackingNumber, t('trackingInvalid')]}
          inputMode={carrier === 'other' ? 'text' : 'numeric'}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={60}
          onSubmitEditing={submit}
        />
        {looksOdd && (
          <Text variant="caption" colour="warning" aria-live="polite">
            {t('oddLength', { carrier: name[language], lengths: usualLengths.join(t('or')) })}
          </Text>
        )}
      </Column>
      <Button label={t('saveTracking')} busy={busy} onPress={submit} />
    </Column>
  );
}
