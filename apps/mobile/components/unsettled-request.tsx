import type { Accent } from '../constants/theme';
import { useCommonText } from '../locales/common';
import { useFormat } from '../locales/format';
import { useRequestText } from '../locales/requests';
import type { Unsettled } from '../services/keyed-send';
import { useOnline } from '../stores/connection';
import { Button, Column, Inline, Notice } from './kit';

/** A keyed request that has no final answer: what is known of it, and the retry. */
export function UnsettledRequest({ request, tone }: { request: Unsettled; tone?: Accent }) {
  const t = useRequestText();
  const common = useCommonText();
  const format = useFormat();
  const online = useOnline();
  const { failure, state, retry, giveUp } = request;
  const known =
    state === 'in_progress'
      ? t('stillWorking')
      : failure
        ? format.error(failure)
        : state === 'unknown' && t('notCarriedOut');
  return (
    <Column gap="s" aria-live="polite">
      <Notice
        tone="warning"
        icon="time"
        title={t('unconfirmed')}
        text={[known, t('safeToRetry')].filter(Boolean).join(' ')}
      />
      <Inline align="stretch">
        {giveUp && <Button label={t('giveUp')} tone="neutral" grow onPress={giveUp} />}
        <Button label={common('retry')} tone={tone} grow disabled={!online} onPress={retry} />
      </Inline>
    </Column>
  );
}
