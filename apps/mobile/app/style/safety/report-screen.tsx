import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASON_NAMES,
  REPORT_REASONS,
  visibleLength,
  type ReportReason,
} from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Field, Panel, RadioRow, Screen } from '../../../components/kit';
import { useDiscardGuard } from '../../../components/kit/form';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useSafetyText } from '../../../locales/style-safety';
import { useWrite } from '../../../services/api';
import type { ScreenProps } from '../../../services/navigation';
import { toast } from '../../../services/toast';

const TITLES = { post: 'reportPost', comment: 'reportComment', user: 'reportUser' } as const;

export default function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const t = useSafetyText();
  const style = useStyleText();
  const { language } = useFormat();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const { leave } = useDiscardGuard(note !== '');
  const report = useWrite('POST /reports', {
    onSuccess() {
      toast.success(t('reported'));
      leave();
    },
  });
  const length = visibleLength(note);
  const isTooLong = length > MAX_REPORT_NOTE_LENGTH;
  return (
    <Screen
      title={t(TITLES[params.subject])}
      footer={
        <Button
          label={t('sendReport')}
          disabled={!reason || isTooLong}
          busy={report.isPending}
          onPress={() => reason && report.mutate({ body: { ...params, reason, note } })}
        />
      }
    >
      <Panel title={t('reasonTitle')}>
        {REPORT_REASONS.map((option) => (
          <RadioRow
            key={option}
            label={REPORT_REASON_NAMES[option][language]}
            chosen={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Panel>
      <Field
        label={t('note')}
        multiline
        value={note}
        onChangeText={setNote}
        hint={t('anonymous')}
        error={isTooLong ? style('tooLong', { count: MAX_REPORT_NOTE_LENGTH }) : null}
        counter={`${length}/${MAX_REPORT_NOTE_LENGTH}`}
      />
    </Screen>
  );
}
