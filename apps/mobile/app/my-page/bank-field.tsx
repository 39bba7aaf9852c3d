import { BANK_CODES, BANKS, type BankCode } from '@hanjeong/rules';
import { useState } from 'react';
import { Column, Icon, Row, Text, themedStyles, Touchable } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePayoutText } from '../../locales/payouts';
import { useLanguage } from '../../stores/settings';

interface BankFieldProps {
  value?: BankCode;
  error?: string;
  onChange: (bank: BankCode) => void;
}

export function BankField({ value, error, onChange }: BankFieldProps) {
  const t = usePayoutText();
  const styles = useStyles();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const shown = value ? BANKS[value][language] : t('chooseBank');
  const choose = (bank: BankCode) => {
    onChange(bank);
    setOpen(false);
  };
  return (
    <Column gap="xs">
      <Text variant="cardTitle">{t('bank')}</Text>
      <Touchable
        aria-label={`${t('bank')}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(error) && styles.wrong]}
      >
        <Text variant="body" colour={value ? 'text' : 'secondary'} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" colour="secondary" />
      </Touchable>
      {error ? (
        <Text variant="caption" colour="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {open && (
        <Sheet title={t('chooseBank')} flush onClose={() => setOpen(false)}>
          {BANK_CODES.map((bank) => (
            <Row
              key={bank}
              label={BANKS[bank][language]}
              trailing={bank === value && <Icon name="checkmark" colour="green" />}
              onPress={() => choose(bank)}
            />
          ))}
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colours.card,
  },
  wrong: { borderColor: colours.danger },
}));
