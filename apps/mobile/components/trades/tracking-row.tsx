import type { TrackingInput } from '@hanjeong/contract';
import { CARRIERS, trackingUrl } from '@hanjeong/rules';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTradeText } from '../../locales/trades';
import { toast } from '../../services/toast';
import { useLanguage } from '../../stores/settings';
import { Button, Column, CopyRow, Inline } from '../kit';

/** A tracking number to copy, and the carrier's page for it. `children` are further buttons. */
export function TrackingRow({ carrier, number, children }: TrackingInput & { children?: ReactNode }) {
  const t = useTradeText();
  const language = useLanguage();
  const url = trackingUrl(carrier, number);
  return (
    <Column gap="s">
      <CopyRow label={CARRIERS[carrier].name[language]} value={number} />
      {url || children ? (
        <Inline align="stretch">
          {url ? (
            <Button
              role="link"
              label={t('track')}
              icon="open-outline"
              kind="tinted"
              tone="blue"
              compact
              grow
              onPress={() => void openURL(url).catch(() => toast.error(t('linkFailed')))}
            />
          ) : null}
          {children}
        </Inline>
      ) : null}
    </Column>
  );
}
