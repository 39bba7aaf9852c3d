import { CHECK_NAMES, CHECKLISTS, RETURN_SHIPPING_FEE, type Category } from '@hanjeong/rules';
import { useState } from 'react';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { Column, Icon, Inline, Notice, Text, TextButton } from '../kit';
import { Sheet } from '../kit/sheet';

export function InspectionStandard({ category, onClose }: { category: Category; onClose: () => void }) {
  const t = useTradingText();
  const format = useFormat();
  return (
    <Sheet title={t('standard')} onClose={onClose}>
      <Text colour="secondary">{t('standardIntro')}</Text>
      <Column gap="s" role="list">
        {CHECKLISTS[category].map((check) => (
          <Inline key={check} role="listitem">
            <Icon name="checkmark" colour="green" />
            <Text variant="body" grow>
              {CHECK_NAMES[check][format.language]}
            </Text>
          </Inline>
        ))}
      </Column>
      <Notice tone="green" title={t('ifPasses')} text={t('ifPassesText')} />
      <Notice
        icon="return-down-back"
        title={t('ifFails')}
        text={t('ifFailsText', { fee: format.won(RETURN_SHIPPING_FEE) })}
      />
    </Sheet>
  );
}

export function InspectionStandardLink({ category }: { category: Category }) {
  const t = useTradingText();
  const [open, setOpen] = useState(false);
  return (
    <Inline>
      <TextButton label={t('standard')} colour="blue" onPress={() => setOpen(true)} />
      {open && <InspectionStandard category={category} onClose={() => setOpen(false)} />}
    </Inline>
  );
}
