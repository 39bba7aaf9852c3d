import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Segmented, TextButton } from '../../components/kit';
import { useSignInText } from '../../locales/sign-in';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { EmailSignIn } from './email-sign-in';
import { PhoneSignIn } from './phone-sign-in';
import { SignInFrame } from './sign-in-frame';

const MARK = require('../../assets/brand/mark.png') as number;

export default function SignInScreen() {
  const t = useSignInText();
  const navigation = useAppNavigation();
  const methods = useRead('GET /auth/methods', {}).data;
  const [method, setMethod] = useState<'email' | 'phone'>('email');
  return (
    <SignInFrame
      title={t('name')}
      hint={t('tagline')}
      mark={<Image source={MARK} alt="" accessibilityLabel="" style={styles.mark} />}
    >
      {methods?.phone && (
        <Segmented
          tone="green"
          options={[
            { value: 'email', label: t('email') },
            { value: 'phone', label: t('phone') },
          ]}
          value={method}
          onChange={setMethod}
        />
      )}
      {method === 'phone' ? <PhoneSignIn /> : <EmailSignIn canReset={methods?.passwordReset ?? false} />}
      <Column justify="flex-end" style={styles.rest}>
        <TextButton label={t('lookAround')} colour="secondary" onPress={() => navigation.goBack()} />
      </Column>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ mark: { width: 96, height: 96 }, rest: { flexGrow: 1 } });
