import {
  cleanText,
  isEmail,
  isNickname,
  isPassword,
  NICKNAME_LENGTH,
  PASSWORD_LENGTH,
  visibleLength,
  wordRefusal,
} from '@hanjeong/rules';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useSignInText } from '../../locales/sign-in';
import { useRead } from '../../services/api';
import { useLanguage } from '../../stores/settings';
import { Icon, type FieldProps } from '../kit';
import { FormField } from '../kit/form';
import { useDebounced } from '../shop/use-debounced';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Bound<Values extends FieldValues> extends Partial<FieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: Bound<Values>) {
  const t = useSignInText();
  return (
    <FormField
      label={t('email')}
      rule={[isEmail, t('badEmail')]}
      inputMode="email"
      autoComplete="email"
      placeholder="name@example.com"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Bound<Values>) {
  const t = useSignInText();
  return (
    <FormField
      label={t('password')}
      rule={[(typed) => typed !== '', t('noPassword')]}
      maxLength={PASSWORD_LENGTH.max}
      autoComplete="current-password"
      secureTextEntry
      {...AS_TYPED}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Bound<Values>) {
  const t = useSignInText();
  return (
    <FormField
      label={t('newPassword')}
      hint={t('passwordHint', PASSWORD_LENGTH)}
      rule={[isPassword, t('badPassword', PASSWORD_LENGTH)]}
      autoComplete="new-password"
      secureTextEntry
      {...AS_TYPED}
      {...props}
    />
  );
}

/** Says whether the nickname is free as it is typed. `own` is the one that the user has now. */
export function NicknameField<Values extends FieldValues>({
  own,
  ...props
}: Bound<Values> & { own?: string }) {
  const t = useSignInText();
  const language = useLanguage();
  const typed = cleanText(useWatch({ control: props.control, name: props.name }));
  const nickname = useDebounced(typed);
  const isWorthAsking =
    nickname === typed && isNickname(nickname) && nickname.toLowerCase() !== own?.toLowerCase();
  const { data } = useRead(
    'GET /users/nickname-available',
    { query: { nickname } },
    { enabled: isWorthAsking },
  );
  const available = isWorthAsking ? data?.available : undefined;
  return (
    <FormField
      label={t('nickname')}
      hint={t(available ? 'nicknameFree' : 'nicknameHint')}
      error={available === false ? wordRefusal(language, 'nickname_taken', {}) : undefined}
      counter={`${visibleLength(typed)}/${NICKNAME_LENGTH.max}`}
      rule={[isNickname, t('badNickname', NICKNAME_LENGTH)]}
      trailing={available && <Icon name="checkmark-circle" colour="green" />}
      {...AS_TYPED}
      {...props}
    />
  );
}
