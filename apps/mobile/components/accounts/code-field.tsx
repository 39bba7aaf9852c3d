import { isOneTimeCode, ONE_TIME_CODE, SECOND } from '@hanjeong/rules';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useSignInText } from '../../locales/sign-in';
import { useSite } from '../../services/api';
import { useNow } from '../../services/server-time';
import { Column, Notice, Text, TextButton } from '../kit';
import { FormField } from '../kit/form';

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  sentTo: string;
  expiresAt: string;
  onResend: () => void;
  onSubmit: () => void;
}

/** A one-time code, with the time that it has left and a way to get another. */
export function CodeField<Values extends FieldValues>({
  sentTo,
  expiresAt,
  onResend,
  onSubmit,
  ...bound
}: CodeFieldProps<Values>) {
  const t = useSignInText();
  const format = useFormat();
  const mode = useSite()?.mode;
  const left = Math.min(ONE_TIME_CODE.lifetime, Date.parse(expiresAt) - useNow().getTime());
  const seconds = Math.ceil((left - ONE_TIME_CODE.lifetime + ONE_TIME_CODE.resendAfter) / SECOND);
  return (
    <Column gap="xs">
      <FormField
        {...bound}
        label={t('code')}
        hint={t('codeSent', { to: sentTo })}
        rule={[isOneTimeCode, t('badCode', ONE_TIME_CODE)]}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={ONE_TIME_CODE.digits}
        autoFocus
        onSubmitEditing={onSubmit}
        trailing={
          <Text variant="cardTitle" colour={left > 0 ? 'green' : 'danger'} figures>
            {left > 0 ? format.countdown(left).slice(-4) : t('codeExpired')}
          </Text>
        }
      />
      {mode && mode !== 'live' && <Notice text={t('codeInLog')} />}
      {seconds > 0 ? (
        <Column justify="center" style={{ minHeight: TOUCH_TARGET }}>
          <Text colour="secondary" align="center" figures>
            {t('resendIn', { seconds })}
          </Text>
        </Column>
      ) : (
        <TextButton label={t('resend')} onPress={onResend} />
      )}
    </Column>
  );
}
